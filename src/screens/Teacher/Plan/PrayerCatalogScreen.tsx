import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { ArabicText } from '../../../components/ArabicText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { NoResults } from '../../../components/NoResults';
import { Pill } from '../../../components/Pill';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useLanguage } from '../../../i18n/useLanguage';
import { useToast } from '../../../context/ToastContext';
import { useCatalogPrayers } from '../../../hooks/useCatalog';
import { useAddPlanItems, useClassSettings } from '../../../hooks/usePlanEditing';
import type { ScreenProps } from '../../../navigation/types';
import { matchesSearch } from '../../../utils/text';

type Prayer = Schemas['CatalogPrayer'];

function getReading({ passage }: Prayer): string {
  return passage.verses.map((verse) => verse.transliteration).join(' ');
}

export function PrayerCatalogScreen({ route }: ScreenProps<'PrayerCatalog'>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation('plan');
  const prayers = useCatalogPrayers();
  const { data: settings } = useClassSettings(classId);
  const [searchText, setSearchText] = useState('');
  const [openPrayer, setOpenPrayer] = useState<Prayer | null>(null);

  function isInPlan({ prayerKey }: Prayer): boolean {
    return (
      settings?.items.some((item) => !item.isArchived && item.prayerKey === prayerKey) ?? false
    );
  }

  return (
    <Screen
      title={t('add.catalog.title')}
      subtitle={settings && t('add.scope', { grade: settings.grade })}
      scroll={false}
      toolbar={<SearchField value={searchText} onChangeText={setSearchText} />}
    >
      <QueryList
        query={prayers}
        getItems={(items) =>
          items.filter((prayer) =>
            matchesSearch(`${prayer.title} ${getReading(prayer)}`, searchText),
          )
        }
        getKey={(prayer) => prayer.prayerKey}
        renderItem={(prayer) => (
          <ListRow
            card
            icon="moon"
            tone="violet"
            title={prayer.title}
            subtitle={getReading(prayer)}
            subtitleLineCount={1}
            accessibilityLabel={
              isInPlan(prayer) ? `${prayer.title}, ${t('add.inPlan')}` : prayer.title
            }
            status={isInPlan(prayer) && <Pill tone="green" label={t('add.inPlan')} />}
            onPress={() => setOpenPrayer(prayer)}
          />
        )}
        empty={<NoResults compact />}
      />
      {openPrayer && (
        <PrayerSheet
          classId={classId}
          prayer={openPrayer}
          canAdd={!isInPlan(openPrayer)}
          onClose={() => setOpenPrayer(null)}
        />
      )}
    </Screen>
  );
}

interface PrayerSheetProps {
  classId: string;
  prayer: Prayer;
  canAdd: boolean;
  onClose: () => void;
}

function PrayerSheet({ classId, prayer, canAdd, onClose }: PrayerSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const language = useLanguage();
  const toast = useToast();
  const addition = useAddPlanItems();

  function addPrayer(): void {
    const sources = [{ type: 'catalog' as const, prayerKey: prayer.prayerKey }];
    addition.mutate(
      { params: { path: { classId } }, body: { sources } },
      {
        onSuccess() {
          toast.showSuccess(t('add.added'));
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      visible
      title={prayer.title}
      subtitle={canAdd ? undefined : t('add.inPlan')}
      onClose={onClose}
    >
      <Card variant="paper">
        <ArabicText {...prayer.passage} size="small" showTransliteration />
      </Card>
      <AppText color="textSecondary">{prayer.meaning?.[language]}</AppText>
      <ErrorNotice error={addition.error} />
      {canAdd && (
        <Button icon="add" label={t('add.submit')} busy={addition.isPending} onPress={addPrayer} />
      )}
    </Sheet>
  );
}
