import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ProgressBar } from '../../../components/ProgressBar';

interface ClassRegistrationRowProps {
  registration: Schemas['ClassRegistration'];
  onPress: () => void;
}

export function ClassRegistrationRow({
  registration,
  onPress,
}: ClassRegistrationRowProps): ReactElement {
  const { t } = useTranslation('pins');
  const { name, studentCount, registeredStudentCount, linkedStudentCount, activePinCount } =
    registration;
  if (studentCount === 0) {
    return (
      <ListRow
        card
        icon="people"
        tone="neutral"
        title={name}
        subtitle={t('holders.emptyTitle')}
        onPress={onPress}
      />
    );
  }

  const progress = (registeredStudentCount + linkedStudentCount) / (2 * studentCount);
  const tone = progress === 1 ? 'green' : 'brand';

  function renderStatus(): ReactElement {
    if (progress === 1) return <Pill tone="green" label={t('overview.complete')} />;
    if (activePinCount === 0) return <Pill label={t('statuses.none')} />;
    return <Pill tone="blue" label={t('overview.pinCount', { count: activePinCount })} />;
  }

  return (
    <ListRow
      card
      icon="people"
      tone={tone}
      title={name}
      subtitle={t('overview.classCounts', {
        registered: registeredStudentCount,
        linked: linkedStudentCount,
        total: studentCount,
      })}
      status={renderStatus()}
      onPress={onPress}
    >
      <ProgressBar progress={progress} tone={tone} label={t('statuses.registered')} />
    </ListRow>
  );
}
