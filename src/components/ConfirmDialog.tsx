import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { attachQuestionParticle } from '../utils/text';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action, such as "Sil". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  icon = destructive ? 'alert-circle' : 'help-circle',
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog label={title} onClose={() => onResult(false)}>
      <IconTile round icon={icon} tone={destructive ? 'red' : 'brand'} size={60} />
      <AppText role="heading" variant="title" align="center">
        {attachQuestionParticle(title)}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onResult(true)}
        />
        <Button
          variant="text"
          tone="neutral"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={() => onResult(false)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: -spacing.sm,
  },
});
