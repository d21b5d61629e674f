import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { MaterialRow } from '../../../components/MaterialRow';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonList } from '../../../components/SkeletonList';
import { useAttachedMaterials } from '../../../hooks/useMaterials';
import { MaterialPickerSheet } from '../../Materials/MaterialPickerSheet';

export function ItemMaterials({ planItemId }: { planItemId: string }): ReactElement {
  const { t } = useTranslation('materials');
  const query = useAttachedMaterials(planItemId);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <SectionHeader title={t('attachments.title')} />
      <QueryState compact query={query} skeleton={<SkeletonList rowCount={1} />}>
        {(materials) => (
          <>
            {materials.map((material) => (
              <MaterialRow key={material.id} material={material} />
            ))}
            <ListRow
              card
              icon="link"
              tone="blue"
              title={t('attachments.choose')}
              subtitle={t('attachments.hint')}
              onPress={() => setIsChoosing(true)}
            />
            {isChoosing && (
              <MaterialPickerSheet
                planItemId={planItemId}
                attachedMaterialIds={materials.map((material) => material.id)}
                onClose={() => setIsChoosing(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
