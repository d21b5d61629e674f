import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { THEME_PREFERENCES, usePreferences } from '../../context/PreferencesContext';
import { LANGUAGES } from '../../i18n';
import { spacing } from '../../theme';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, setLanguage, themePreference, setThemePreference } = usePreferences();

  return (
    <Card>
      <Row>
        <Icon name="globe-outline" size={20} color="blue" />
        <AppText variant="bodyStrong">{t('language.title')}</AppText>
      </Row>
      <SegmentedControl
        accessibilityLabel={t('language.title')}
        options={LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <Row style={styles.themeTitle}>
        <Icon name="contrast" size={20} color="violet" />
        <AppText variant="bodyStrong">{t('theme.title')}</AppText>
      </Row>
      <SegmentedControl
        accessibilityLabel={t('theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={themePreference}
        onChange={setThemePreference}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  themeTitle: { marginTop: spacing.sm },
});
