import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/PlatformContext';
import { useReaderContext } from '../i18n/useReaderContext';
import type { RecorderProblem } from '../services/RecordingController';
import { Notice } from './Notice';

/** Explains a missing or incomplete recording, with a settings button if the permission is missing. */
export function RecorderNotice({
  problem,
}: {
  problem: RecorderProblem | null;
}): ReactElement | null {
  const { t } = useTranslation('practice');
  const context = useReaderContext();
  const { openSettings } = usePlatform();
  if (!problem) return null;

  const settingsAction = { label: t('recorder.openSettings'), onPress: openSettings };
  return (
    <Notice
      tone="amber"
      icon="mic-off"
      title={t(`recorder.${problem}.title`)}
      message={t(`recorder.${problem}.message`, { context })}
      action={problem === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}
