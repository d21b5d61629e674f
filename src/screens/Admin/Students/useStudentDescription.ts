import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';

type DescribedStudent = Pick<Schemas['AdminStudent'], 'className' | 'studentNumber'>;

/** Returns a function that formats a student's class and number: "5/A · No 101". */
export function useStudentDescription(): (student: DescribedStudent) => string {
  const { t } = useTranslation('admin');
  return ({ className, studentNumber }) =>
    studentNumber === null ? className : t('students.classAndNumber', { className, studentNumber });
}
