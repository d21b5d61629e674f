import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useConfirm } from '../../../context/ConfirmContext';
import { makeStyles } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useQueue } from '../../../hooks/useQueue';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { messageQueue } from '../../../services/queues/messageQueue';
import { useFormatters } from '../../../utils/useFormatters';
import { DeliveryIcon } from '../DeliveryIcon';
import type { ChatMessage } from './chatItems';

export function MessageBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const { clientId, body, createdAt, status, error } = message;
  const isOwn = status !== null;

  return (
    <View style={isOwn ? styles.ownMessage : styles.receivedMessage}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
        <Row gap="xs" style={styles.details}>
          <AppText compact variant="small" color="textSecondary">
            {status === 'sending' && !isOnline ? t('statuses.waiting') : formatTime(createdAt)}
          </AppText>
          {status && <DeliveryIcon status={status} />}
        </Row>
      </View>
      {error && <FailureActions clientId={clientId} error={error} />}
    </View>
  );
}

interface FailureActionsProps {
  clientId: string;
  error: NonNullable<ChatMessage['error']>;
}

function FailureActions({ clientId, error }: FailureActionsProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const queue = useQueue(messageQueue);
  const code = error.code === 'notFound' ? 'recipientUnavailable' : error.code;

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chat.discardTitle'),
      message: t('chat.discardMessage'),
      confirmLabel: t('actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await queue.discardEntry(clientId);
  }

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="small" color="red" align="right">
        {getErrorMessage(new ApiError(code, undefined, error))}
      </AppText>
      <Row wrap gap="xxs" justify="flex-end">
        <Button
          variant="text"
          size="small"
          tone="red"
          label={t('actions.delete')}
          onPress={discardMessage}
        />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => queue.retryEntry(clientId)}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing, tones }) => ({
  ownMessage: { alignItems: 'flex-end' },
  receivedMessage: { alignItems: 'flex-start' },
  // The time shares the line of a short body, and wraps below a longer one.
  bubble: {
    maxWidth: '84%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: tones.brand.tint },
  receivedBubble: {
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  body: { maxWidth: '100%' },
  details: { marginLeft: 'auto' },
  failure: { marginTop: spacing.xs },
}));
