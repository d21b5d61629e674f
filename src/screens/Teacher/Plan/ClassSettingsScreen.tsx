import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useClassSettings } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';
import { GradePlan } from './GradePlan';
import { MoodVisibilityRow } from './MoodVisibilityRow';
import { PassingGradeRow } from './PassingGradeRow';

const ITEM_SOURCES = [
  { type: 'quran', screenName: 'AddVerses', icon: 'book', tone: 'brand' },
  { type: 'catalog', screenName: 'PrayerCatalog', icon: 'moon', tone: 'violet' },
  { type: 'typed', screenName: 'PrayerForm', icon: 'create', tone: 'blue' },
] as const;

export function ClassSettingsScreen({
  route,
  navigation,
}: ScreenProps<'ClassSettings'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('plan');
  const query = useClassSettings(classId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title={t('settings.title')}
      subtitle={query.data?.name}
      onRefresh={query.refetch}
      footer={
        query.data && <Button icon="add" label={t('add.title')} onPress={() => setIsAdding(true)} />
      }
    >
      <QueryState query={query}>
        {(settings) => (
          <>
            <ListGroup>
              <PassingGradeRow classId={classId} passingGrade={settings.passingGrade} />
              <MoodVisibilityRow classId={classId} isVisible={settings.moodVisibleToParents} />
            </ListGroup>
            <GradePlan classId={classId} settings={settings} />
            <Sheet
              visible={isAdding}
              title={t('add.title')}
              subtitle={t('add.scope', { grade: settings.grade })}
              onClose={() => setIsAdding(false)}
            >
              <ListGroup plain>
                {ITEM_SOURCES.map(({ type, screenName, icon, tone }) => (
                  <ListRow
                    key={type}
                    icon={icon}
                    tone={tone}
                    title={t(`add.${type}.title`)}
                    subtitle={t(`add.${type}.hint`)}
                    onPress={() => {
                      setIsAdding(false);
                      navigation.navigate(screenName, { classId });
                    }}
                  />
                ))}
              </ListGroup>
            </Sheet>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
