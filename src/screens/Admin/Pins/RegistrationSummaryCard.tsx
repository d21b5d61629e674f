import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { spacing, type Tone } from '../../../theme';
import { useFormatters } from '../../../utils/useFormatters';

interface RegistrationSummaryCardProps {
  summary: Schemas['RegistrationSummary'];
  onGenerate: () => void;
}

export function RegistrationSummaryCard({
  summary,
  onGenerate,
}: RegistrationSummaryCardProps): ReactElement {
  const { t } = useTranslation('pins');
  const { formatNumber } = useFormatters();
  const { studentCount, staffCount, activePinCount } = summary;

  function renderGroup(label: string, tone: Tone, count: number, total: number): ReactElement {
    return (
      <View style={styles.group}>
        <ProgressRing
          progress={count / total}
          text={formatNumber(count)}
          label={label}
          tone={tone}
        />
        <AppText variant="label" style={styles.groupLabel}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('overview.total', { total: formatNumber(total) })}
        </AppText>
      </View>
    );
  }

  return (
    <Card variant="feature">
      <View>
        <AppText role="heading" variant="heading">
          {t('overview.heading')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {activePinCount > 0
            ? t('overview.activePins', { count: activePinCount })
            : t('overview.noActivePins')}
        </AppText>
      </View>
      <Row style={styles.groups}>
        {renderGroup(t('overview.students'), 'brand', summary.registeredStudentCount, studentCount)}
        {renderGroup(t('overview.families'), 'violet', summary.linkedStudentCount, studentCount)}
        {renderGroup(t('overview.staff'), 'blue', summary.registeredStaffCount, staffCount)}
      </Row>
      <Button icon="print" label={t('overview.generateAll')} onPress={onGenerate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: { alignItems: 'flex-start', marginVertical: spacing.xs },
  group: { flex: 1, alignItems: 'center' },
  groupLabel: { marginTop: spacing.xs },
});
