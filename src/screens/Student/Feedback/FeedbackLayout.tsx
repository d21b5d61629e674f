import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useReaderContext } from '../../../i18n/useReaderContext';
import { useFormatters } from '../../../utils/useFormatters';

interface FeedbackLayoutProps extends Pick<
  ComponentProps<typeof Screen>,
  'footer' | 'onRefresh' | 'children'
> {
  /** Undefined while the recitation is loading. */
  attempt: { planItemTitle: string; createdAt: string; studentName?: string } | undefined;
}

export function FeedbackLayout({ attempt, ...screenProps }: FeedbackLayoutProps): ReactElement {
  const { t } = useTranslation('feedback');
  const context = useReaderContext();
  const { formatDateTime } = useFormatters();
  const adultTitle = context === 'adult' ? attempt?.studentName : undefined;
  const subtitle =
    attempt &&
    `${attempt.planItemTitle} · ${formatDateTime(attempt.createdAt, { midSentence: true })}`;

  return (
    <Screen title={adultTitle ?? t('title', { context })} subtitle={subtitle} {...screenProps} />
  );
}
