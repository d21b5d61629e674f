import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { MATERIAL_CATEGORIES } from '../../components/materialAppearance';
import { MaterialRow } from '../../components/MaterialRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useCurrentUser } from '../../context/SessionContext';
import { useMaterials } from '../../hooks/useMaterials';
import type { TabScreenProps } from '../../navigation/types';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useStableCallback } from '../../utils/useStableCallback';

export function MaterialsScreen({ navigation }: TabScreenProps<'Materials'>): ReactElement {
  const { t } = useTranslation('materials');
  const isTeacher = useCurrentUser().role === 'teacher';
  const [category, setCategory] = useState<Schemas['MaterialCategory']>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const materials = useMaterials(search, category);
  const openForm = () => navigation.navigate('MaterialForm', { category });

  // The server does not announce a library change to the whole school.
  useFocusEffect(
    useStableCallback(() => {
      if (materials.isStale) void materials.refetch({ cancelRefetch: false });
    }),
  );

  const noResults = (
    <EmptyState
      compact
      illustration="search"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
    >
      {category && (
        <Button
          variant="text"
          label={t('library.searchAll')}
          onPress={() => setCategory(undefined)}
        />
      )}
    </EmptyState>
  );
  const noMaterials = (
    <EmptyState
      illustration="books"
      title={t('library.emptyTitle')}
      message={t(isTeacher ? 'library.emptyTeacherMessage' : 'library.emptyMessage')}
    >
      {isTeacher && <Button icon="add" label={t('library.add')} onPress={openForm} />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('library.title')}
      subtitle={t('library.subtitle')}
      scroll={false}
      mainAction={
        isTeacher ? { icon: 'add', label: t('library.add'), onPress: openForm } : undefined
      }
      toolbar={
        <>
          <SearchField
            label={t('library.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow
            options={[
              { value: undefined, label: t('all') },
              ...MATERIAL_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
            ]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
    >
      <QueryList
        key={`${category}:${search}`}
        query={materials}
        getItems={(items) => items}
        getKey={(material) => material.id}
        renderItem={(material) => <MaterialRow material={material} />}
        empty={search ? noResults : noMaterials}
      />
    </Screen>
  );
}
