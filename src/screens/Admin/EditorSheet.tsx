import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';

interface EditorSheetProps {
  title: string;
  isNew: boolean;
  isDirty: boolean;
  mutation: { error: unknown; isPending: boolean };
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that adds or edits one record: its fields, the server's refusal and the submit button. */
export function EditorSheet({
  title,
  isNew,
  isDirty,
  mutation,
  onSubmit,
  onClose,
  children,
}: EditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onClose} hasUnsavedChanges={isDirty}>
      {children}
      <ErrorNotice error={mutation.error} />
      <Button
        label={t(isNew ? 'actions.add' : 'actions.save')}
        busy={mutation.isPending}
        onPress={onSubmit}
      />
    </Sheet>
  );
}
