import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

interface ClassOverviewProps {
  schoolClass: Schemas['AdminClass'];
  onEditTeachers: () => void;
}

export function ClassOverview({ schoolClass, onEditTeachers }: ClassOverviewProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { id, name, teachers, studentCount, registeredStudentCount } = schoolClass;
  const teacherNames = teachers.map(({ displayName }) => displayName).join(', ');

  return (
    <ListGroup>
      <ListRow
        icon="people"
        tone="blue"
        title={t('staff.teacher.title')}
        subtitle={teacherNames || t('classes.assignTeacher')}
        onPress={onEditTeachers}
      />
      {studentCount > 0 && (
        <ListRow
          icon="key"
          tone="amber"
          title={t('classes.pins')}
          subtitle={t('students.registeredRatio', {
            registeredCount: registeredStudentCount,
            activeCount: studentCount,
          })}
          onPress={() => navigation.navigate('ClassPins', { classId: id, className: name })}
        />
      )}
    </ListGroup>
  );
}
