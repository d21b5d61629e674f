import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryState } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { useAttachablePlanItems } from '../../hooks/useMaterials';
import { AttachmentCheckbox } from './AttachmentCheckbox';

interface PlanItemPickerSheetProps {
  materialId: string;
  onClose: () => void;
}

/** Chooses the plan items that show a material. */
export function PlanItemPickerSheet({
  materialId,
  onClose,
}: PlanItemPickerSheetProps): ReactElement {
  const { t } = useTranslation('materials');
  const planItems = useAttachablePlanItems(materialId);

  return (
    <Sheet
      visible
      title={t('attachments.attachToPlan')}
      subtitle={t('attachments.hint')}
      closeLabel={t('actions.done')}
      onClose={onClose}
    >
      <QueryState compact query={planItems}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              compact
              illustration="openBook"
              title={t('attachments.noPlanTitle')}
              message={t('attachments.noPlanMessage')}
            />
          ) : (
            <ListGroup plain>
              {items.map(({ id, grade, title, isAttached }) => (
                <AttachmentCheckbox
                  key={id}
                  planItemId={id}
                  materialId={materialId}
                  isAttached={isAttached}
                  title={title}
                  subtitle={t('grade', { grade })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </Sheet>
  );
}
