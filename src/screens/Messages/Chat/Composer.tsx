import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { IconButton } from '../../../components/IconButton';
import { useBottomInset } from '../../../components/useBottomInset';
import { usePlatform } from '../../../context/PlatformContext';
import { makeStyles } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { useNotificationPermission } from '../../../hooks/useNotifications';
import { useQueue } from '../../../hooks/useQueue';
import { useReaderContext } from '../../../i18n/useReaderContext';
import { messageQueue } from '../../../services/queues/messageQueue';
import { spacing } from '../../../theme';

const MAX_MESSAGE_LENGTH = inputLimits.sendMessage.body.maxLength;
const MIN_COUNTER_LENGTH = MAX_MESSAGE_LENGTH - 500;

interface ComposerProps {
  threadId: string;
  recipient: Schemas['ThreadMember'];
  /** The initial text, unless the thread has a draft. */
  suggestedText?: string;
}

export function Composer({ threadId, recipient, suggestedText = '' }: ComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const context = useReaderContext();
  const styles = useStyles();
  const toast = useToast();
  const { triggerHaptic } = usePlatform();
  const queue = useQueue(messageQueue);
  const permission = useNotificationPermission();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { draft, saveDraft } = useMessageDraft(threadId);
  // `draft` updates asynchronously, which would make a controlled input drop characters.
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? (draft || suggestedText);
  const body = text.trim();

  function changeText(nextText: string): void {
    setTypedText(nextText);
    saveDraft(nextText);
  }

  async function sendMessage(): Promise<void> {
    changeText('');
    try {
      await queue.enqueue({ threadId, body, recipient });
    } catch (error) {
      changeText(text);
      return toast.showError(error);
    }
    triggerHaptic('selection');
    if (permission.status === 'undetermined') await permission.requestPermission();
  }

  const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(bottomInset, spacing.sm);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.field}>
        <AppTextInput
          multiline
          aria-label={t('chat.input')}
          placeholder={t('chat.placeholder', { context })}
          value={text}
          onChangeText={changeText}
          maxLength={MAX_MESSAGE_LENGTH}
          readOnly={draft === undefined}
          style={styles.input}
        />
        {text.length >= MIN_COUNTER_LENGTH && (
          <AppText variant="small" color="textSecondary" align="right" style={styles.counter}>
            {text.length}/{MAX_MESSAGE_LENGTH}
          </AppText>
        )}
      </View>
      <IconButton
        variant="filled"
        icon="send"
        label={t('actions.send')}
        disabled={body === ''}
        onPress={sendMessage}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  field: { flex: 1, borderRadius: sizes.touchTarget / 2, backgroundColor: colors.surfaceMuted },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
  },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
