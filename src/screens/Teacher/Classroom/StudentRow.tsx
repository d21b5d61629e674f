import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';

interface StudentRowProps {
  student: Schemas['TaughtStudent'];
  showClassName: boolean;
  /** Turns the row into a checkbox. */
  selection?: { checked: boolean; onChange: (checked: boolean) => void };
  onDeposit: () => void;
}

export function StudentRow({
  student,
  showClassName,
  selection,
  onDeposit,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation('classroom');
  const navigation = useNavigation();
  const { displayName: name, passedItemCount, planItemCount } = student;
  const alertCount = student.openAlertTypes.length;
  const details = [
    showClassName && student.className,
    student.userId
      ? t('students.passedItems', { passed: passedItemCount, total: planItemCount })
      : t('students.unregistered'),
    t('units.points', { count: student.points }),
  ];
  const rowProps = {
    title: name,
    subtitle: details.filter(Boolean).join(' · '),
    leading: <Avatar name={name} />,
  };

  if (selection) return <CheckboxRow card {...rowProps} {...selection} />;
  return (
    <ListRow
      card
      {...rowProps}
      trailing={
        alertCount > 0 && (
          <View accessible role="img" aria-label={t('alerts', { count: alertCount })}>
            <Icon name="radio" size={20} color="red" />
          </View>
        )
      }
      action={
        <IconButton
          variant="tinted"
          tone="violet"
          icon="heart"
          label={t('deposit.addFor', { name })}
          onPress={onDeposit}
        />
      }
      onPress={() => navigation.navigate('StudentSummary', { studentId: student.id })}
    />
  );
}
