import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { useLanguage } from '../../../i18n/useLanguage';
import { spacing, type Tone } from '../../../theme';
import { abbreviateName } from '../../../utils/text';
import { useFormatters } from '../../../utils/useFormatters';
import { RecipientSheet } from '../../Messages/RecipientSheet';
import { AlertEvidence } from './AlertEvidence';

const COLLAPSED_STUDENT_COUNT = 4;

const APPEARANCE_BY_TYPE: Record<Schemas['RadarAlertType'], { icon: IconName; tone: Tone }> = {
  moodDecline: { icon: 'sad', tone: 'red' },
  inactivity: { icon: 'moon', tone: 'amber' },
  repeatedFail: { icon: 'repeat', tone: 'violet' },
  scoreDrop: { icon: 'trending-down', tone: 'blue' },
};

interface AlertCardProps {
  alert: Schemas['RadarAlert'];
  isSaving: boolean;
  onMarkHandled: () => void;
}

export function AlertCard({ alert, isSaving, onMarkHandled }: AlertCardProps): ReactElement {
  const { t } = useTranslation('radar');
  const language = useLanguage();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [alert.id]);
  const shownStudents = isExpanded
    ? alert.students
    : alert.students.slice(0, COLLAPSED_STUDENT_COUNT);
  const hiddenCount = alert.students.length - shownStudents.length;

  return (
    <Card>
      <Row gap="md">
        <IconTile {...APPEARANCE_BY_TYPE[alert.type]} />
        <View style={styles.fill}>
          <AppText role="heading" variant="bodyStrong">
            {t(`types.${alert.type}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(alert.date)}
          </AppText>
        </View>
      </Row>
      <AppText>{alert.reason.text[language]}</AppText>
      {alert.reason.source === 'languageModel' && (
        <AppText variant="small" color="textSecondary">
          {t('writtenByModel')}
        </AppText>
      )}
      {shownStudents.map(({ studentId, displayName, evidence }) => (
        <Row key={studentId} wrap justify="space-between">
          <Chip
            label={abbreviateName(displayName)}
            onPress={() => navigation.navigate('StudentSummary', { studentId })}
          />
          <AlertEvidence evidence={evidence} />
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          icon="chevron-down"
          label={t('moreStudents', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
      {alert.handledAt ? (
        <HandledNote name={alert.handledByName} handledAt={alert.handledAt} />
      ) : (
        <Row wrap>
          <MessageButton alert={alert} />
          <Button
            variant="tinted"
            tone="green"
            size="small"
            icon="checkmark"
            label={t('markHandled')}
            busy={isSaving}
            onPress={onMarkHandled}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
}

function MessageButton({ alert }: Pick<AlertCardProps, 'alert'>): ReactElement {
  const { t } = useTranslation('messages');
  const [isSheetOpen, setIsSheetOpen] = useRecyclingState(false, [alert.id]);

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t(alert.students.length === 1 ? 'radar.messageParent' : 'sendMessage')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.action}
      />
      {isSheetOpen && (
        <RecipientSheet
          classId={alert.classId}
          studentIds={alert.students.map(({ studentId }) => studentId)}
          alertType={alert.type}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function HandledNote({
  name,
  handledAt,
}: {
  name: string | null;
  handledAt: string;
}): ReactElement {
  const { t } = useTranslation('radar');
  const time = useFormatters().formatDateTime(handledAt);

  return (
    <Row>
      <Icon name="checkmark-circle" size={18} color="green" />
      <AppText variant="caption" color="textSecondary" style={styles.fill}>
        {name ? t('handledBy', { name, time }) : t('handledAt', { time })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
