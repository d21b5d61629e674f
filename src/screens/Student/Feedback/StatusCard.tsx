import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { IllustrationName } from '../../../components/Illustration';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { STATUS_APPEARANCE, type DisplayStatus } from '../../../components/statusAppearance';
import { useTheme } from '../../../context/ThemeContext';
import { useReaderContext } from '../../../i18n/useReaderContext';

type State = 'uploading' | 'offline' | 'refused' | 'analyzing' | 'noSpeech' | 'unscored';

interface Appearance {
  illustration: IllustrationName;
  status?: DisplayStatus;
  isBusy?: boolean;
}

const APPEARANCES: Record<State, Appearance> = {
  uploading: { illustration: 'rocket', status: 'uploading', isBusy: true },
  offline: { illustration: 'offline', status: 'uploading' },
  refused: { illustration: 'warning' },
  analyzing: { illustration: 'headphones', status: 'analyzing', isBusy: true },
  noSpeech: { illustration: 'microphone' },
  unscored: { illustration: 'school' },
};

interface StatusCardProps {
  state: State;
  /** Why the recording was refused. */
  cause?: string;
}

/** Leads Feedback while a recitation has no score. */
export function StatusCard({ state, cause }: StatusCardProps): ReactElement {
  const { t } = useTranslation(['feedback', 'practice']);
  const context = useReaderContext();
  const { colors } = useTheme();
  const { illustration, status, isBusy } = APPEARANCES[state];

  return (
    <View aria-live="polite">
      <Card variant="feature">
        <EmptyState
          illustration={illustration}
          title={t(`states.${state}.title`, { context })}
          message={t(`states.${state}.message`, { context, cause })}
        >
          {status && (
            <Row justify="center">
              {isBusy && <ActivityIndicator aria-hidden color={colors.brand} />}
              <Pill {...STATUS_APPEARANCE[status]} label={t(`practice:statuses.${status}`)} />
            </Row>
          )}
        </EmptyState>
      </Card>
    </View>
  );
}
