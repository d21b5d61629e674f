import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { TabScreenProps } from '../../../navigation/types';
import { ClassRow } from '../Classes/ClassRow';
import { K12StatusRow } from '../K12/K12StatusRow';
import { StaffRow } from '../Staff/StaffRow';
import { SetupCard } from './SetupCard';

export function InstitutionDashboard({
  overview,
}: {
  overview: Schemas['InstitutionOverview'];
}): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation<TabScreenProps<'Institution'>['navigation']>();

  return (
    <>
      <SetupCard overview={overview} />
      <ListGroup>
        <ListRow
          icon="search"
          tone="blue"
          title={t('units.students', { count: overview.students.activeCount })}
          subtitle={t('institution.studentsHint')}
          onPress={() => navigation.navigate('AdminStudentList')}
        />
        <ListRow
          icon="documents"
          tone="violet"
          title={t('institution.importFile')}
          subtitle={t('institution.importHint')}
          onPress={() => navigation.navigate('RosterImport')}
        />
        <K12StatusRow
          connection={overview.k12Connection}
          onPress={() => navigation.navigate('K12Sync')}
        />
      </ListGroup>

      <SectionHeader
        title={`${t('classes.title')} (${overview.classCount})`}
        action={{
          label: t('actions.seeAll'),
          accessibilityLabel: t('institution.allClasses'),
          onPress: () => navigation.navigate('AdminClassList'),
        }}
      />
      <ListGroup>
        {overview.classes.map((schoolClass) => (
          <ClassRow key={schoolClass.id} schoolClass={schoolClass} />
        ))}
      </ListGroup>

      {overview.teacherCount > 0 && (
        <>
          <SectionHeader
            title={`${t('staff.teacher.title')} (${overview.teacherCount})`}
            action={{
              label: t('actions.seeAll'),
              accessibilityLabel: t('institution.allTeachers'),
              onPress: () => navigation.navigate('Teachers'),
            }}
          />
          <ListGroup>
            {overview.teachers.map((member) => (
              <StaffRow key={member.id} member={member} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
