import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { convertDecibelsToLevel } from '../audioLevel';
import { createTemporaryPath } from '../filePaths';
import {
  RECORDING_PROGRESS_INTERVAL_MS,
  type AudioRecorder,
  type Recording,
  type RecordingListeners,
  type RecordingSession,
} from '../platformServices';
import { setAudioMode } from './audioMode';
import { deleteIfExists, fileStore, moveIntoStore } from './fileStore';
import { getPermissionStatus } from './getPermissionStatus';

const KEEP_AWAKE_TAG = 'recording';
export const FINAL_STATUS_TIMEOUT_MS = 3000;

const RECORDING_OPTIONS: RecordingOptions = {
  // The system may purge the default cache directory at any time.
  directory: 'document',
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // The voice_recognition source applies no noise suppression, which would cut sustained vowels.
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac', audioSource: 'voice_recognition' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

// Clearing allowsRecording stops every iOS recorder, so a session starts only after this settles.
let previousSessionCleanup: Promise<unknown> = Promise.resolve();

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  // A failure here must not cost the caller a finished recording.
  await Promise.allSettled([
    setAudioMode({ allowsRecording: false }),
    deactivateKeepAwake(KEEP_AWAKE_TAG),
  ]);
}

async function startRecorder(): Promise<NativeRecorder> {
  // Unlike prepareToRecordAsync, the constructor expects the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    await setAudioMode({ allowsRecording: true });
    // Without options, iOS reuses the recorder's previous file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    return recorder;
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
}

/** Resolves to null after the timeout, since iOS may not report the end of an interrupted recorder. */
function waitForStatus(finalStatus: Promise<RecordingStatus>): Promise<RecordingStatus | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FINAL_STATUS_TIMEOUT_MS);
    void finalStatus.then(resolve).then(() => clearTimeout(timer));
  });
}

async function stopRecorder(
  recorder: NativeRecorder,
  finalStatus: Promise<RecordingStatus>,
  reportedDurationMillis: number,
): Promise<Recording> {
  // stop() resets the duration to 0, and so does a recorder that the system has stopped.
  const { durationMillis, url: outputUri } = recorder.getStatus();
  try {
    // stop() resolves even if it fails; the outcome arrives through the status listener.
    await recorder.stop();
    const status = await waitForStatus(finalStatus);
    const url = status ? status.url : outputUri;
    if (status?.hasError || !url)
      throw new Error(`The recorder produced no file: ${status?.error}`);
    const path = createTemporaryPath(`recording${RECORDING_OPTIONS.extension}`);
    await moveIntoStore(url, path);
    return { path, durationSeconds: Math.max(durationMillis, reportedDurationMillis) / 1000 };
  } catch (error) {
    if (outputUri) deleteIfExists(new File(outputUri));
    throw error;
  } finally {
    await releaseRecorder(recorder);
  }
}

function createSession(recorder: NativeRecorder, listeners: RecordingListeners): RecordingSession {
  let hasEnded = false;
  let reportedDurationMillis = 0;

  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (!status.isFinished) return;
      resolve(status);
      handleInterruption();
    });
  });

  // The system pauses the recorder in the background and resumes it later, which would leave a gap.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') handleInterruption();
  });

  const progressTimer = setInterval(() => {
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
    // An incoming call pauses the recorder without emitting an event.
    if (!isRecording) return handleInterruption();
    reportedDurationMillis = durationMillis;
    listeners.onProgress({
      durationSeconds: durationMillis / 1000,
      level: convertDecibelsToLevel(metering),
    });
  }, RECORDING_PROGRESS_INTERVAL_MS);

  async function stop(): Promise<Recording> {
    if (hasEnded) throw new Error('The recording session has already ended');
    hasEnded = true;
    clearInterval(progressTimer);
    appStateSubscription.remove();
    const recording = stopRecorder(recorder, finalStatus, reportedDurationMillis);
    previousSessionCleanup = Promise.allSettled([recording]);
    return recording;
  }

  async function cancel(): Promise<void> {
    // A rejected stop() leaves no file to discard.
    const recording = await stop().catch(() => null);
    if (recording) await fileStore.delete(recording.path);
  }

  function handleInterruption(): void {
    if (!hasEnded) listeners.onInterrupted();
  }

  return { stop, cancel };
}

export const audioRecorder: AudioRecorder = {
  getPermission: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestRecordingPermissionsAsync()),
  async start(listeners) {
    await previousSessionCleanup;
    return createSession(await startRecorder(), listeners);
  },
};
