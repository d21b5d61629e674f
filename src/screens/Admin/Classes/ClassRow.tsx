import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';

const MAX_TILE_TEXT_LENGTH = 4;

export function ClassRow({
  schoolClass,
  card,
}: {
  schoolClass: Schemas['AdminClass'];
  card?: boolean;
}): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const { id, name, grade, studentCount, teachers } = schoolClass;
  const fitsTile = name.length <= MAX_TILE_TEXT_LENGTH;
  const countText = t('units.students', { count: studentCount });
  const teacherNames = teachers.map(({ displayName }) => displayName).join(', ');

  return (
    <ListRow
      card={card}
      leading={<IconTile text={fitsTile ? name : String(grade)} />}
      title={fitsTile ? countText : name}
      subtitle={[!fitsTile && countText, teacherNames].filter(Boolean).join(' · ')}
      subtitleLineCount={1}
      status={teachers.length === 0 && <Pill tone="amber" label={t('classes.noTeacher')} />}
      onPress={() => navigation.navigate('AdminClass', { classId: id })}
    />
  );
}
