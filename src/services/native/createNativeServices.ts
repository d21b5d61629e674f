import * as Haptics from 'expo-haptics';
import { Linking, Platform } from 'react-native';

import { trackSystemDialogs } from '../appLock/appExit';
import { TEMPORARY_DIRECTORY } from '../filePaths';
import type { HapticFeedback, PlatformServices } from '../platformServices';
import { setAudioMode } from './audioMode';
import { audioRecorder } from './audioRecorder';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { pickDocument, printToPdf, shareFile } from './documents';
import { fileStore } from './fileStore';
import { loadAudio } from './loadAudio';
import { LottieView } from './LottieView';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { secureStore } from './secureStore';

/** expo-audio writes a running recording here, and leaves an unplayable file if the app is killed. */
const RECORDER_OUTPUT_DIRECTORY = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

const HAPTIC_TRIGGERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Call once at launch: it also sets the audio mode and deletes temporary files. */
export function createNativeServices(configuredApiUrl: string | undefined): PlatformServices {
  if (!configuredApiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. "npm run dev" sets it for development.');
  }
  const apiUrl = configuredApiUrl.replace(/\/$/, '');

  void setAudioMode({ allowsRecording: false });
  void fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
  void fileStore.deleteDirectory(RECORDER_OUTPUT_DIRECTORY);

  return trackSystemDialogs({
    apiUrl,
    secureStore,
    files: fileStore,
    recorder: audioRecorder,
    notifications: createNotifications(),
    connectivity: createConnectivity(apiUrl),
    loadAudio,
    pickDocument,
    printToPdf,
    shareFile,
    openSettings: () => Linking.openSettings(),
    triggerHaptic: (feedback) => void HAPTIC_TRIGGERS[feedback](),
    DatePicker,
    LottieView,
    PdfView,
  });
}
