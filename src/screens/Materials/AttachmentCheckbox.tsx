import type { ReactElement } from 'react';
import { CheckboxRow } from '../../components/CheckboxRow';
import type { ListRowProps } from '../../components/ListRow';
import { useToast } from '../../context/ToastContext';
import { useSetMaterialAttached } from '../../hooks/useMaterials';

interface AttachmentCheckboxProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  planItemId: string;
  materialId: string;
  isAttached: boolean;
}

/** Attaches or detaches as soon as it is pressed. */
export function AttachmentCheckbox({
  planItemId,
  materialId,
  isAttached,
  ...rowProps
}: AttachmentCheckboxProps): ReactElement {
  const toast = useToast();
  const change = useSetMaterialAttached();

  function setAttached(isChecked: boolean): void {
    if (change.isPending) return;
    change.mutate(
      { params: { path: { planItemId, materialId } }, body: { isAttached: isChecked } },
      { onError: toast.showError },
    );
  }

  return (
    <CheckboxRow
      {...rowProps}
      checked={change.isPending ? change.variables.body.isAttached : isAttached}
      onChange={setAttached}
    />
  );
}
