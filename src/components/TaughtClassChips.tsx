import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeacherHome } from '../hooks/useTeacherHome';
import { ChipRow } from './ChipRow';

interface TaughtClassChipsProps {
  /** Undefined selects all classes. */
  value: string | undefined;
  onChange: (classId: string | undefined) => void;
}

/** A filter by class. Renders nothing for a teacher with fewer than two classes. */
export function TaughtClassChips(props: TaughtClassChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const classes = useTeacherHome().data?.classes ?? [];
  if (classes.length < 2) return null;

  const options = classes.map(({ id, name }) => ({ value: id, label: name }));
  return <ChipRow options={[{ value: undefined, label: t('all') }, ...options]} {...props} />;
}
