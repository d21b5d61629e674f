import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { MoodChart } from '../../../components/MoodChart';
import { MoodSheet } from '../Showcase/MoodSheet';

export function MoodSection({ room }: { room: Schemas['DevelopmentRoom'] }): ReactElement {
  const { t } = useTranslation('journey');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { today, entries } = room.moodHistory;
  const isLoggedToday = entries.some((entry) => entry.date === today);

  return (
    <MoodChart
      title={t('room.moodTitle')}
      history={room.moodHistory}
      emptyMessage={t('room.moodEmptyMessage')}
    >
      {!isLoggedToday && (
        <Button
          variant="tinted"
          size="small"
          icon="happy-outline"
          label={t('room.logMood')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <MoodSheet
          todayEntry={null}
          isVisibleToParents={room.moodVisibleToParents}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </MoodChart>
  );
}
