import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { makeStyles } from '../context/ThemeContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="tools"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      >
        <Button icon="refresh" label={t('states.crashAction')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
}));
