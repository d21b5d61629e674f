import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { makeStyles } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';

const CREDITS = [
  { key: 'tanzil', name: 'Tanzil', icon: 'book', url: 'https://tanzil.net' },
  { key: 'alQuranCloud', name: 'Al Quran Cloud', icon: 'cloud', url: 'https://alquran.cloud' },
  {
    key: 'fluentEmoji',
    name: 'Fluent Emoji',
    icon: 'happy',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { key: 'ionicons', name: 'Ionicons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
  { key: 'nunito', name: 'Nunito', icon: 'text', url: 'https://github.com/googlefonts/nunito' },
  {
    key: 'scheherazade',
    name: 'Scheherazade New',
    icon: 'brush',
    url: 'https://software.sil.org/scheherazade',
  },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const toast = useToast();

  return (
    <Screen title={t('about.title')}>
      <Card variant="feature" style={styles.summary}>
        <View style={styles.logo}>
          <Logo size={56} />
        </View>
        <AppText variant="headline">{t('appName')}</AppText>
        <AppText color="textSecondary" align="center">
          {t('about.description')}
        </AppText>
        <Row>
          <Pill
            tone="neutral"
            label={t('about.version', { version: Constants.expoConfig?.version })}
          />
        </Row>
      </Card>
      <SectionHeader title={t('about.credits')} />
      <ListGroup>
        {CREDITS.map(({ key, name, icon, url }) => (
          <ListRow
            key={key}
            role="link"
            icon={icon}
            title={name}
            subtitle={t(`about.sources.${key}`)}
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => Linking.openURL(url).catch(toast.showError)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  summary: { alignItems: 'center', paddingVertical: spacing.xl },
  logo: { padding: spacing.lg, borderRadius: radii.xl, backgroundColor: colors.primary },
}));
