import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';

const AUDIO_TONES = {
  missing: 'amber',
  pending: 'blue',
  matched: 'green',
  mismatched: 'red',
  failed: 'neutral',
} as const;

const KIND_APPEARANCE = {
  surah: { icon: 'book', tone: 'brand' },
  verse: { icon: 'bookmark', tone: 'brand' },
  prayer: { icon: 'moon', tone: 'violet' },
} as const;

interface PlanItemRowProps {
  item: Schemas['ClassPlanItem'];
  onPress: () => void;
}

export function PlanItemRow({ item, onPress }: PlanItemRowProps): ReactElement {
  const { t } = useTranslation('plan');
  const { title, kind, firstVerse, lastVerse } = item;
  const description =
    firstVerse && lastVerse
      ? t('units.verses', { count: lastVerse - firstVerse + 1 })
      : t(`planItemKinds.${kind}`);

  if (item.isArchived) {
    return (
      <ListRow
        icon="archive"
        tone="neutral"
        title={title}
        subtitle={description}
        onPress={onPress}
      />
    );
  }
  const audioStatus = item.alignmentStatus ?? 'missing';
  return (
    <ListRow
      {...(item.isEnabled ? KIND_APPEARANCE[kind] : { icon: 'eye-off', tone: 'neutral' })}
      title={title}
      subtitle={item.isEnabled ? description : t('item.disabled')}
      status={<Pill tone={AUDIO_TONES[audioStatus]} label={t(`audio.statuses.${audioStatus}`)} />}
      onPress={onPress}
    />
  );
}
