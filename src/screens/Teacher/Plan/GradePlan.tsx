import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListGroup';
import { ProgressRing } from '../../../components/ProgressRing';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { spacing } from '../../../theme';
import { PlanItemRow } from './PlanItemRow';

type PlanItem = Schemas['ClassPlanItem'];

interface GradePlanProps {
  classId: string;
  settings: Schemas['ClassSettings'];
}

/** The plan that the classes of a grade share, and its archive. */
export function GradePlan({ classId, settings }: GradePlanProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { grade, gradeClassCount, items } = settings;
  const activeItems = items.filter((item) => !item.isArchived);
  const archivedItems = items.filter((item) => item.isArchived);
  const reorderAction = {
    icon: 'swap-vertical',
    label: t('order.open'),
    onPress: () => navigation.navigate('PlanOrder', { classId, items: activeItems }),
  } as const;

  function renderItem(item: PlanItem): ReactElement {
    const openItem = () =>
      navigation.navigate('PlanItemSettings', { classId, planItemId: item.id });
    return <PlanItemRow key={item.id} item={item} onPress={openItem} />;
  }

  return (
    <>
      <SectionHeader
        title={t('settings.planTitle', { grade })}
        action={activeItems.length > 1 ? reorderAction : undefined}
      />
      <AppText variant="caption" color="textSecondary" style={styles.sharingNote}>
        {t('settings.shared', { grade, count: gradeClassCount })}
      </AppText>
      {activeItems.length === 0 ? (
        <Card>
          <EmptyState
            compact
            illustration="openBook"
            title={t('settings.emptyTitle')}
            message={t('settings.emptyMessage')}
          />
        </Card>
      ) : (
        <>
          <AudioCoverageCard items={activeItems} />
          <ListGroup>{activeItems.map(renderItem)}</ListGroup>
        </>
      )}
      {archivedItems.length > 0 && (
        <>
          <SectionHeader title={t('archive.title')} />
          <ListGroup>{archivedItems.map(renderItem)}</ListGroup>
        </>
      )}
    </>
  );
}

function AudioCoverageCard({ items }: { items: PlanItem[] }): ReactElement | null {
  const { t } = useTranslation('plan');
  const recordedCount = items.filter((item) => item.alignmentStatus !== null).length;
  if (recordedCount === items.length) return null;

  return (
    <Card>
      <Row gap="md">
        <ProgressRing
          progress={recordedCount / items.length}
          text={`${recordedCount}/${items.length}`}
          label={t('audio.title')}
        />
        <View style={styles.coverageTexts}>
          <AppText variant="bodyStrong">
            {t('settings.missingAudio', { count: items.length - recordedCount })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('settings.missingAudioHint')}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sharingNote: { marginTop: -spacing.sm },
  coverageTexts: { flex: 1 },
});
