import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { useConfirm } from '../../context/ConfirmContext';
import { Sheet } from '../Sheet';
import { IssuedPins } from './IssuedPins';

interface PinIssueSheetProps {
  title: string;
  subtitle?: string;
  /** The mutation that issues the PINs. */
  mutation: { data: Schemas['PinBatch'] | undefined; isPending: boolean };
  onClose: () => void;
  /** Called when the admin has saved the digits. Defaults to `onClose`. */
  onDone?: () => void;
  /** Shown until the PINs arrive. */
  children: ReactNode;
}

/** A sheet that issues PINs. It asks before closing, because their digits cannot be fetched again. */
export function PinIssueSheet({
  mutation: { data: batch, isPending },
  onClose,
  onDone = onClose,
  children,
  ...titles
}: PinIssueSheetProps): ReactElement {
  const { t } = useTranslation('pins');
  const confirm = useConfirm();

  const confirmClose = () =>
    confirm({
      title: t('issued.discardTitle'),
      message: t('issued.discardMessage'),
      confirmLabel: t('issued.discardConfirm'),
      destructive: true,
    });

  return (
    <Sheet
      visible
      onClose={onClose}
      // A cancelled share dialog cannot be told from a completed one, so an export does not end this.
      hasUnsavedChanges={isPending || batch !== undefined}
      confirmClose={confirmClose}
      {...titles}
    >
      {batch ? <IssuedPins batch={batch} onDone={onDone} /> : children}
    </Sheet>
  );
}
