import type { PlatformServices } from '../../src/services/platformServices';
import { audioRecorder } from './standIns/audioRecorder';
import { connectivity } from './standIns/connectivity';
import { DatePicker } from './standIns/DatePicker';
import { pickDocument, printToPdf, shareFile } from './standIns/documents';
import { fileStore } from './standIns/fileStore';
import { loadAudio } from './standIns/loadAudio';
import { LottieView } from './standIns/LottieView';
import { notifications } from './standIns/notifications';
import { PdfView } from './standIns/PdfView';
import { secureStore } from './standIns/secureStore';
import { showSystemBanner } from './standIns/systemBanner';

// The query parameter lets one export run against any server.
const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  'http://localhost:4000';

export const previewServices: PlatformServices = {
  apiUrl,
  secureStore,
  files: fileStore,
  recorder: audioRecorder,
  notifications,
  connectivity,
  loadAudio,
  pickDocument,
  printToPdf,
  shareFile,
  openSettings: () => {
    showSystemBanner('A phone opens its system settings here.');
    return Promise.resolve();
  },
  triggerHaptic: () => undefined,
  DatePicker,
  LottieView,
  PdfView,
};
