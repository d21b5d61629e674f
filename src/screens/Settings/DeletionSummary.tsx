import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentUser } from '../../context/SessionContext';
import { useReaderContext } from '../../i18n/useReaderContext';

const SECTIONS = [
  { key: 'removed', icon: 'close-circle', color: 'red' },
  { key: 'retained', icon: 'checkmark-circle', color: 'green' },
] as const;

/** What deleting an account of the current user's role removes and retains. */
export function DeletionSummary(): ReactElement {
  const { t } = useTranslation('settings');
  const context = useReaderContext();
  const { role } = useCurrentUser();
  const linesBySection = t(`deletion.${role}`, { returnObjects: true });

  return (
    <>
      <Notice
        tone="amber"
        title={t('deletion.warningTitle')}
        message={t('deletion.warning', { context })}
      />
      {SECTIONS.map(({ key, icon, color }) => (
        <Fragment key={key}>
          <SectionHeader title={t(`deletion.${key}Title`)} />
          <Card>
            {Object.values<string>(linesBySection[key]).map((line) => (
              <Row key={line} style={styles.line}>
                <Icon name={icon} size={20} color={color} />
                <AppText style={styles.text}>{line}</AppText>
              </Row>
            ))}
          </Card>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
