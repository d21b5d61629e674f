import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { CATEGORY_APPEARANCE } from '../../components/materialAppearance';
import { NoResults } from '../../components/NoResults';
import { QueryState } from '../../components/QueryState';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useMaterials } from '../../hooks/useMaterials';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { AttachmentCheckbox } from './AttachmentCheckbox';

interface MaterialPickerSheetProps {
  planItemId: string;
  attachedMaterialIds: string[];
  onClose: () => void;
}

/** Chooses the materials that a plan item shows. */
export function MaterialPickerSheet({
  planItemId,
  attachedMaterialIds,
  onClose,
}: MaterialPickerSheetProps): ReactElement {
  const { t } = useTranslation('materials');
  const [searchText, setSearchText] = useState('');
  const materials = useMaterials(useDebouncedValue(searchText.trim()));

  return (
    <Sheet
      visible
      fullHeight
      title={t('attachments.choose')}
      subtitle={t('attachments.hint')}
      closeLabel={t('actions.done')}
      onClose={onClose}
    >
      <SearchField label={t('library.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState compact query={materials}>
        {(items) =>
          items.length === 0 ? (
            <NoResults compact />
          ) : (
            <ListGroup plain>
              {items.map(({ id, title, category }) => (
                <AttachmentCheckbox
                  key={id}
                  planItemId={planItemId}
                  materialId={id}
                  isAttached={attachedMaterialIds.includes(id)}
                  leading={<IconTile {...CATEGORY_APPEARANCE[category]} />}
                  title={title}
                  subtitle={t(`categories.${category}`)}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
      {materials.hasNextPage && (
        <Button
          variant="text"
          label={t('attachments.loadMore')}
          busy={materials.isFetchingNextPage}
          onPress={materials.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
