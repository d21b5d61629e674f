import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Replaces the default, which goes back on any stack screen but the first. */
  onBack?: () => void;
  /** Icon buttons or a pill at the end of the header. */
  actions?: ReactNode;
  /** A filled button after `actions`. */
  mainAction?: { icon: IconName; label: string; onPress: () => void };
}

/** Reads the contexts directly, because `useNavigation` throws outside a navigator. */
function useStackBackAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!navigation || !route) return undefined;

  const { type, routes } = navigation.getState();
  const isPushedScreen = type === 'stack' && routes[0]?.key !== route.key;
  return isPushedScreen ? () => navigation.goBack() : undefined;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  mainAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const stackBackAction = useStackBackAction();
  const goBack = onBack ?? stackBackAction;

  return (
    <LinearGradient
      colors={gradients.inner}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{ paddingTop: insets.top }}
    >
      <Row gap="xxs" style={styles.bar}>
        {goBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={goBack} />}
        <View style={[styles.texts, !goBack && styles.textsAtGutter]}>
          <AppText compact role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText compact variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
        {mainAction && <IconButton variant="filled" style={styles.mainAction} {...mainAction} />}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 65,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingLeft: 6,
    paddingRight: 10,
  },
  texts: { flex: 1 },
  textsAtGutter: { paddingLeft: 10 },
  mainAction: { marginRight: 6 },
});
