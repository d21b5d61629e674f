import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachedMaterials } from '../hooks/useMaterials';
import { MaterialRow } from './MaterialRow';
import { SectionHeader } from './SectionHeader';

/** A section with the plan item's materials, or nothing if it has none. The parent spaces it. */
export function AttachedMaterials({ planItemId }: { planItemId: string }): ReactElement | null {
  const { t } = useTranslation('materials');
  const { data: materials = [] } = useAttachedMaterials(planItemId);
  if (materials.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('attachments.title')} />
      {materials.map((material) => (
        <MaterialRow key={material.id} material={material} />
      ))}
    </>
  );
}
