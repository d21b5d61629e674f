import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { makeStyles } from '../context/ThemeContext';
import { tabs } from './tabs';
import type { TabName } from './types';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const { icon, selectedIcon, useBadgeCount = () => 0 } = tabs[name];
  const count = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <AppPressable
      // VoiceOver does not announce the tab role as something that can be activated.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={count > 0 ? t('common:labelWithCount', { label, count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText compact variant="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(key: string, name: string) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -6, left: 14 },
}));
