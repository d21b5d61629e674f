import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { EmptyState } from '../../../components/EmptyState';
import { NoResults } from '../../../components/NoResults';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TaughtClassChips } from '../../../components/TaughtClassChips';
import { useTaughtStudents } from '../../../hooks/useTaughtStudents';
import { useTeacherHome } from '../../../hooks/useTeacherHome';
import type { ScreenProps } from '../../../navigation/types';
import { DepositSheet } from './DepositSheet';
import { StudentRow } from './StudentRow';

const MAX_RECIPIENT_COUNT = inputLimits.createDeposits.studentIds.maxItems;

type Student = Schemas['TaughtStudent'];

export function StudentListScreen({ route }: ScreenProps<'StudentList'>): ReactElement {
  const { t } = useTranslation('classroom');
  const classes = useTeacherHome().data?.classes ?? [];
  const [classId, setClassId] = useState(route.params?.classId);
  const [searchText, setSearchText] = useState('');
  const students = useTaughtStudents(classId, searchText);
  const listedStudents = students.data ?? [];
  // Null outside selection mode. A selection survives a change of class or search text.
  const [selectedStudents, setSelectedStudents] = useState<Student[] | null>(null);
  const [recipients, setRecipients] = useState<Student[] | null>(null);

  /** The checkbox state for `group`, or undefined outside selection mode. */
  function getSelection(group: Student[]) {
    if (!selectedStudents) return undefined;
    const otherStudents = selectedStudents.filter(
      ({ id }) => !group.some((member) => member.id === id),
    );
    return {
      checked: selectedStudents.length - otherStudents.length === group.length,
      onChange: (checked: boolean) =>
        setSelectedStudents(checked ? [...otherStudents, ...group] : otherStudents),
    };
  }

  function renderFooter(): ReactElement | null {
    if (selectedStudents) {
      return (
        <SelectionFooter
          count={selectedStudents.length}
          onCancel={() => setSelectedStudents(null)}
          onContinue={() => setRecipients(selectedStudents)}
        />
      );
    }
    if (listedStudents.length < 2) return null;
    return (
      <Button
        variant="tinted"
        tone="violet"
        icon="heart"
        label={t('students.selectSeveral')}
        onPress={() => setSelectedStudents([])}
      />
    );
  }

  const listSelection = listedStudents.length > 1 && getSelection(listedStudents);

  return (
    <Screen
      title={t('sections.students')}
      subtitle={classes.find(({ id }) => id === classId)?.name ?? t('students.allClasses')}
      scroll={false}
      footer={renderFooter()}
      toolbar={
        <>
          <SearchField
            label={t('students.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <TaughtClassChips value={classId} onChange={setClassId} />
        </>
      }
    >
      <QueryList
        query={students}
        getItems={(items) => items}
        getKey={(student) => student.id}
        header={
          listSelection && <CheckboxRow card title={t('form.selectAll')} {...listSelection} />
        }
        renderItem={(student) => (
          <StudentRow
            student={student}
            showClassName={!classId}
            selection={getSelection([student])}
            onDeposit={() => setRecipients([student])}
          />
        )}
        empty={
          searchText ? (
            <NoResults />
          ) : (
            <EmptyState
              illustration="backpack"
              title={t('students.emptyTitle')}
              message={t('students.emptyMessage')}
            />
          )
        }
      />
      {recipients && (
        <DepositSheet
          students={recipients}
          onSaved={() => setSelectedStudents(null)}
          onClose={() => setRecipients(null)}
        />
      )}
    </Screen>
  );
}

interface SelectionFooterProps {
  count: number;
  onCancel: () => void;
  onContinue: () => void;
}

function SelectionFooter({ count, onCancel, onContinue }: SelectionFooterProps): ReactElement {
  const { t } = useTranslation('classroom');
  const isOverLimit = count > MAX_RECIPIENT_COUNT;

  return (
    <>
      {isOverLimit && (
        <Notice
          tone="amber"
          message={t('students.tooManySelected', { max: MAX_RECIPIENT_COUNT })}
        />
      )}
      <Row>
        <Button variant="text" label={t('actions.cancel')} onPress={onCancel} />
        <Button
          label={`${t('actions.continue')} (${count})`}
          disabled={count === 0 || isOverLimit}
          onPress={onContinue}
          style={styles.continueButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  continueButton: { flex: 1 },
});
