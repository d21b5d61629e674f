import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Role } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/SessionContext';
import { useReaderContext } from '../../i18n/useReaderContext';

const TOPICS_BY_ROLE = {
  student: [
    { key: 'student.recitations', icon: 'mic', tone: 'brand' },
    { key: 'student.mood', icon: 'happy', tone: 'amber' },
    { key: 'student.rewards', icon: 'heart', tone: 'violet' },
    { key: 'student.goals', icon: 'flag', tone: 'green' },
    { key: 'student.classmates', icon: 'people', tone: 'brand' },
    { key: 'student.messages', icon: 'chatbubble', tone: 'blue' },
    { key: 'student.admins', icon: 'school', tone: 'neutral' },
  ],
  parent: [
    { key: 'parent.recitations', icon: 'mic', tone: 'brand' },
    { key: 'parent.mood', icon: 'happy', tone: 'amber' },
    { key: 'parent.coStudies', icon: 'heart', tone: 'violet' },
    { key: 'parent.messages', icon: 'chatbubble', tone: 'blue' },
    { key: 'parent.admins', icon: 'school', tone: 'neutral' },
  ],
  teacher: [
    { key: 'teacher.roster', icon: 'people', tone: 'green' },
    { key: 'teacher.recitations', icon: 'ribbon', tone: 'brand' },
    { key: 'teacher.mood', icon: 'happy', tone: 'amber' },
    { key: 'teacher.materials', icon: 'library', tone: 'violet' },
    { key: 'teacher.messages', icon: 'chatbubble', tone: 'blue' },
    { key: 'teacher.admins', icon: 'school', tone: 'neutral' },
  ],
  admin: [
    { key: 'admin.roster', icon: 'people', tone: 'green' },
    { key: 'admin.hidden', icon: 'eye-off', tone: 'neutral' },
    { key: 'admin.pins', icon: 'key', tone: 'amber' },
    { key: 'admin.resets', icon: 'time', tone: 'violet' },
  ],
} as const satisfies Record<Role, unknown>;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const context = useReaderContext();
  const { role } = useCurrentUser();

  return (
    <Screen title={t('privacy.title')}>
      <Notice
        tone="green"
        icon="shield-checkmark"
        message={t('privacy.introduction', { context })}
      />
      {TOPICS_BY_ROLE[role].map(({ key, icon, tone }) => (
        <Card key={key}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} size={36} />
            <AppText role="heading" variant="bodyStrong" style={styles.title}>
              {t(`privacy.${key}.title`)}
            </AppText>
          </Row>
          <AppText color="textSecondary">{t(`privacy.${key}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
