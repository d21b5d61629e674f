import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import type { StudentStatus } from '../../../hooks/useAdminStudents';

const STATUSES = ['active', 'inactive'] as const;

export function StudentStatusControl(props: {
  value: StudentStatus;
  onChange: (status: StudentStatus) => void;
}): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <SegmentedControl
      options={STATUSES.map((value) => ({ value, label: t(`students.${value}.label`) }))}
      {...props}
    />
  );
}
