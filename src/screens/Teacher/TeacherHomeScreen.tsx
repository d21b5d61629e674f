import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { HomeActions } from '../../components/HomeActions';
import { HomeScreenLayout } from '../../components/HomeScreenLayout';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectSheet } from '../../components/SelectSheet';
import { ShortcutGrid } from '../../components/ShortcutGrid';
import { useCurrentUser } from '../../context/SessionContext';
import { useStoredChoice } from '../../hooks/useStoredChoice';
import { useTeacherHome } from '../../hooks/useTeacherHome';
import type { TabScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';
import { ClassCard } from './Classroom/ClassCard';
import { useClassShortcuts } from './Classroom/useClassShortcuts';

type TaughtClass = Schemas['TaughtClass'];

export function TeacherHomeScreen({ navigation }: TabScreenProps<'TeacherHome'>): ReactElement {
  const { t } = useTranslation('classroom');
  const { displayName } = useCurrentUser();
  const home = useTeacherHome();
  const [selectedClassId, selectClass] = useStoredChoice<string>('selectedClassId');
  const { classes = [], pendingReviewCount = 0 } = home.data ?? {};
  const selectedClass = classes.find(({ id }) => id === selectedClassId) ?? classes[0];

  return (
    <HomeScreenLayout
      greeting={t('home.greeting')}
      name={displayName}
      actions={<HomeActions />}
      onRefresh={home.refetch}
      headerContent={
        selectedClass && (
          <Row>
            <WaitingCount
              count={pendingReviewCount}
              onPress={() => navigation.navigate('ReviewQueue')}
            />
            <ClassPicker classes={classes} selectedClass={selectedClass} onChange={selectClass} />
          </Row>
        )
      }
    >
      <QueryState home query={home}>
        {() =>
          selectedClass ? (
            <>
              <ClassShortcuts classId={selectedClass.id} />
              <SectionHeader
                title={t('home.classes')}
                action={{
                  label: t('home.searchStudents'),
                  icon: 'search',
                  onPress: () => navigation.navigate('StudentList'),
                }}
              />
              {classes.map((schoolClass) => (
                <ClassCard
                  key={schoolClass.id}
                  schoolClass={schoolClass}
                  onPress={() => navigation.navigate('ClassHome', { classId: schoolClass.id })}
                />
              ))}
            </>
          ) : (
            <Card variant="feature">
              <EmptyState
                illustration="school"
                title={t('home.emptyTitle')}
                message={t('home.emptyMessage')}
              />
            </Card>
          )
        }
      </QueryState>
    </HomeScreenLayout>
  );
}

function WaitingCount({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation('classroom');
  return (
    <AppPressable onPress={onPress} style={styles.waitingCount}>
      <Row gap="xs" style={styles.waitingRow}>
        {count > 0 && (
          <AppText variant="display" color="onPrimary">
            {count}
          </AppText>
        )}
        <AppText compact variant="bodyStrong" color="onPrimary" style={styles.waitingLabel}>
          {count > 0 ? t('home.waiting', { count }) : t('pendingReviews', { count })}
        </AppText>
      </Row>
    </AppPressable>
  );
}

interface ClassPickerProps {
  classes: TaughtClass[];
  selectedClass: TaughtClass;
  onChange: (classId: string) => void;
}

function ClassPicker({ classes, selectedClass, onChange }: ClassPickerProps): ReactElement {
  const { t } = useTranslation('classroom');
  const [isOpen, setIsOpen] = useState(false);
  const options = classes.map(({ id, name, studentCount }) => ({
    value: id,
    label: name,
    description: t('units.students', { count: studentCount }),
  }));

  return (
    <>
      <Chip
        selected
        role="button"
        label={selectedClass.name}
        accessibilityLabel={t('home.changeClass', { className: selectedClass.name })}
        trailingIcon="caret-down"
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      />
      <SelectSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('home.pickClass')}
        options={options}
        value={selectedClass.id}
        onChange={onChange}
      />
    </>
  );
}

function ClassShortcuts({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation(['classroom', 'messages']);
  const { students, reviews, radar, challenges, announcements } = useClassShortcuts(classId);
  return (
    <ShortcutGrid
      shortcuts={[
        students,
        reviews,
        radar,
        { ...challenges, label: t('home.challengesShortcut') },
        { ...announcements, label: t('messages:announcements.shortcut') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  waitingCount: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  waitingRow: { alignItems: 'baseline' },
  waitingLabel: { flex: 1 },
  picker: { maxWidth: '45%' },
});
