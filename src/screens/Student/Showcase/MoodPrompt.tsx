import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { MoodPicker } from './MoodPicker';
import { MoodSheet } from './MoodSheet';

export function MoodPrompt({ showcase }: { showcase: Schemas['Showcase'] }): ReactElement {
  const { t } = useTranslation('journey');
  const [tappedMood, setTappedMood] = useState<Schemas['Mood'] | null>(null);
  const { todayMood, moodVisibleToParents } = showcase;

  return (
    <Card variant="feature">
      <Row wrap gap="xs" justify="space-between">
        <AppText role="heading" variant="bodyStrong">
          {t(todayMood ? 'mood.answered' : 'mood.question')}
        </AppText>
        {todayMood && (
          <AppText variant="small" color="textSecondary">
            {t('mood.editHint')}
          </AppText>
        )}
      </Row>
      <MoodPicker value={todayMood?.mood} onChange={setTappedMood} />
      {tappedMood && (
        <MoodSheet
          todayEntry={todayMood}
          initialMood={tappedMood}
          isVisibleToParents={moodVisibleToParents}
          onClose={() => setTappedMood(null)}
        />
      )}
    </Card>
  );
}
