import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useStudentDescription } from '../Students/useStudentDescription';

interface StudentPairCardProps {
  stored: Schemas['RosterPreviewStudent'];
  incoming: Schemas['RosterPreviewStudent'];
  isSameStudent: boolean;
  onChange: (isSameStudent: boolean) => void;
}

/** Asks whether a listed student and a stored one are the same person. */
export function StudentPairCard({
  stored,
  incoming,
  isSameStudent,
  onChange,
}: StudentPairCardProps): ReactElement {
  const { t } = useTranslation('roster');
  const describeStudent = useStudentDescription();

  return (
    <Card>
      <ListGroup plain>
        <ListRow
          title={incoming.displayName}
          subtitle={describeStudent(incoming)}
          status={<Pill tone="blue" label={t('pair.incoming')} />}
        />
        <ListRow
          title={stored.displayName}
          subtitle={describeStudent(stored)}
          status={<Pill tone="neutral" label={t('pair.stored')} />}
        />
      </ListGroup>
      <SegmentedControl
        options={[
          { value: 'new', label: t('pair.newStudent') },
          { value: 'same', label: t('pair.sameStudent') },
        ]}
        value={isSameStudent ? 'same' : 'new'}
        onChange={(value) => onChange(value === 'same')}
      />
    </Card>
  );
}
