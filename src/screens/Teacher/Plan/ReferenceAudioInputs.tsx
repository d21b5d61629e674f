import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import inputLimits from '../../../api/inputLimits.json';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { UploadProgress } from '../../../components/UploadProgress';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useConfirm } from '../../../context/ConfirmContext';
import { useToast } from '../../../context/ToastContext';
import { useCancellableUpload } from '../../../hooks/useCancellableUpload';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { buildReferenceAudioUpload } from '../../../hooks/usePlanEditing';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useConfirmReplacement } from './useConfirmReplacement';

/** The two ways to give an item reference audio: record it, or upload a file. */
export function ReferenceAudioInputs({ item }: { item: Schemas['PlanItemDetail'] }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const confirmReplacement = useConfirmReplacement(item);
  const pickFile = useFilePicker(['audio/*'], inputLimits.saveReferenceAudio.file.maxMegabytes);
  const upload = useCancellableUpload();
  const [pickedPath, setPickedPath] = useState('');
  useDiscardGuard(upload.isPending, () =>
    confirm({
      icon: 'cloud-upload',
      title: t('audio.leaveTitle'),
      message: t('audio.leaveMessage'),
      confirmLabel: t('form.discard'),
      destructive: true,
    }),
  );

  function uploadFile(path: string): void {
    setPickedPath(path);
    upload.start(buildReferenceAudioUpload(item.id, path, 'file'), () =>
      toast.showSuccess(t('audio.saved')),
    );
  }

  async function chooseFile(): Promise<void> {
    const document = await pickFile();
    if (document && (await confirmReplacement())) uploadFile(document.path);
  }

  function openRecorder(): void {
    upload.cancel();
    navigation.navigate('ReferenceRecorder', { item });
  }

  if (upload.isPending) return <UploadProgress upload={upload} />;
  const retryAction = { label: t('actions.retry'), onPress: () => uploadFile(pickedPath) };
  return (
    <>
      {upload.error && (
        <Notice
          tone="red"
          message={getErrorMessage(upload.error)}
          action={upload.error.isRetryable ? retryAction : undefined}
        />
      )}
      <Row wrap>
        <Button
          variant={item.referenceAudio ? 'outline' : 'primary'}
          size="small"
          icon="mic"
          label={t(item.referenceAudio ? 'audio.recordAgain' : 'audio.record')}
          onPress={openRecorder}
          style={styles.button}
        />
        <Button
          variant="outline"
          size="small"
          icon="cloud-upload"
          label={t('audio.upload')}
          onPress={chooseFile}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
