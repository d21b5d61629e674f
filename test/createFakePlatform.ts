import { createElement } from 'react';
import { View } from 'react-native';

import { createTemporaryPath } from '../src/services/filePaths';
import type {
  AudioPlayer,
  FileStore,
  FileTransfer,
  NotificationData,
  PermissionStatus,
  PlatformServices,
  PlaybackStatus,
  PrintJob,
  RecordingListeners,
  RecordingProgress,
} from '../src/services/platformServices';

type StoredFiles = Map<string, string | Uint8Array>;

function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => [...listeners].forEach((listener) => listener(event)),
    subscribe: (listener: (event: Event) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createFakePermission() {
  return {
    getPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
  };
}

function createFakeFileStore(storedFiles: StoredFiles) {
  function readFile(path: string) {
    const content = storedFiles.get(path);
    if (content === undefined) throw new Error(`No file exists at path "${path}"`);
    return content;
  }

  return {
    exists: jest.fn(async (path: string) => storedFiles.has(path)),
    write: jest.fn(async (path: string, content: string | Uint8Array) => {
      storedFiles.set(path, content);
    }),
    move: jest.fn(async (sourcePath: string, destinationPath: string) => {
      storedFiles.set(destinationPath, readFile(sourcePath));
      storedFiles.delete(sourcePath);
    }),
    delete: jest.fn(async (path: string) => void storedFiles.delete(path)),
    deleteDirectory: jest.fn(async (directory: string) => {
      for (const path of storedFiles.keys()) {
        if (path.startsWith(`${directory}/`)) storedFiles.delete(path);
      }
    }),
    download: jest.fn(async ({ url, path }: FileTransfer) => void storedFiles.set(path, url)),
    upload: jest.fn().mockResolvedValue({ status: 200, body: '{}' }),
  } satisfies FileStore;
}

function createFakeAudioPlayer(path: string) {
  const statuses = createEmitter<PlaybackStatus>();
  let status: PlaybackStatus = { positionSeconds: 0, isPlaying: false, didFinish: false };

  function emitStatus(changes: Partial<PlaybackStatus>) {
    status = { ...status, didFinish: false, ...changes };
    statuses.emit(status);
  }

  const player = {
    durationSeconds: 10,
    play: jest.fn(() => emitStatus({ isPlaying: true })),
    pause: jest.fn(() => {
      if (status.isPlaying) emitStatus({ isPlaying: false });
    }),
    seekTo: jest.fn(async (positionSeconds: number) => emitStatus({ positionSeconds })),
    setRate: jest.fn(),
    subscribe: statuses.subscribe,
    release: jest.fn(),
  } satisfies AudioPlayer;
  return { ...player, path, emitStatus };
}

/** Renders a `View` that carries the component's props, so that `fireEvent` reaches its callbacks. */
function createFakeView(testID: string) {
  return (props: object) => createElement(View, { testID, ...props });
}

/** In-memory `PlatformServices` made of Jest mocks. `device` inspects state and simulates events. */
export function createFakePlatform() {
  const secureItems = new Map<string, string>();
  const storedFiles: StoredFiles = new Map();
  const players: ReturnType<typeof createFakeAudioPlayer>[] = [];
  const connectivityChanges = createEmitter<boolean>();
  const notificationTaps = createEmitter<NotificationData>();
  let isOnline = true;
  let recordingListeners: RecordingListeners | undefined;
  let recordedSeconds = 0;

  function writeTemporaryFile(fileName: string, content: string) {
    const path = createTemporaryPath(fileName);
    storedFiles.set(path, content);
    return path;
  }

  const services = {
    apiUrl: 'https://api.rahle.test',
    secureStore: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => {
        if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key "${key}"`);
        secureItems.set(key, value);
      }),
      removeItem: jest.fn(async (key: string) => void secureItems.delete(key)),
    },
    files: createFakeFileStore(storedFiles),
    recorder: {
      ...createFakePermission(),
      start: jest.fn(async (listeners: RecordingListeners) => {
        recordingListeners = listeners;
        recordedSeconds = 0;
        return {
          stop: async () => ({
            path: writeTemporaryFile('recording.m4a', 'audio'),
            durationSeconds: recordedSeconds,
          }),
          cancel: jest.fn().mockResolvedValue(undefined),
        };
      }),
    },
    notifications: {
      ...createFakePermission(),
      configureChannel: jest.fn().mockResolvedValue(undefined),
      show: jest.fn().mockResolvedValue(undefined),
      dismissForUser: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: notificationTaps.subscribe,
    },
    connectivity: {
      subscribe: (listener: (isOnline: boolean) => void) => {
        void Promise.resolve().then(() => listener(isOnline));
        return connectivityChanges.subscribe(listener);
      },
    },
    loadAudio: jest.fn(async (path: string) => {
      const player = createFakeAudioPlayer(path);
      players.push(player);
      return player;
    }),
    pickDocument: jest.fn().mockResolvedValue(null),
    printToPdf: jest.fn(async ({ html, fileName }: PrintJob) => writeTemporaryFile(fileName, html)),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
    triggerHaptic: jest.fn(),
    DatePicker: createFakeView('date-picker'),
    LottieView: createFakeView('lottie-view'),
    PdfView: createFakeView('pdf-view'),
  } satisfies PlatformServices;

  const device = {
    secureItems,
    storedFiles,
    players,
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      connectivityChanges.emit(isOnline);
    },
    emitRecordingProgress(progress: RecordingProgress) {
      recordedSeconds = progress.durationSeconds;
      recordingListeners?.onProgress(progress);
    },
    interruptRecording: () => recordingListeners?.onInterrupted(),
    tapNotification: notificationTaps.emit,
  };

  return { ...services, device };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
