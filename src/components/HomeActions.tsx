import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NotificationBell } from './NotificationBell';
import { IconButton } from './IconButton';

/** The right side of every role's home header. */
export function HomeActions(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <NotificationBell />
      <IconButton
        icon="settings-outline"
        label={t('title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
