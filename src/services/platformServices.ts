import type { AnimationObject } from 'lottie-react-native';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

interface Permission {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Keychain or Keystore. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface FileTransfer {
  url: string;
  path: string;
  headers: Record<string, string>;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FileUpload extends FileTransfer {
  method: 'POST' | 'PUT' | 'PATCH';
  /** Name of the multipart field that holds the file. */
  fieldName: string;
  fields?: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** A download that the server answered with a status outside 200–299. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.name = 'DownloadStatusError';
  }
}

/**
 * Every `path` is relative to the document directory, because the absolute location changes with
 * each iOS app update. Writes create parent directories and replace an existing file.
 */
export interface FileStore {
  exists: (path: string) => Promise<boolean>;
  write: (path: string, content: string | Uint8Array) => Promise<void>;
  move: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Does nothing if `path` does not exist. */
  delete: (path: string) => Promise<void>;
  /** Deletes recursively. Does nothing if `path` does not exist. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Creates `path` only once the whole response has arrived. See `DownloadStatusError`. */
  download: (transfer: FileTransfer) => Promise<void>;
  /** Sends a multipart request. Resolves for every HTTP status and rejects on a network error. */
  upload: (upload: FileUpload) => Promise<UploadResponse>;
}

export interface Recording {
  /** In the temporary directory. To keep the file, move it and preserve its extension. */
  path: string;
  durationSeconds: number;
}

export interface RecordingProgress {
  durationSeconds: number;
  /** Input level from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface RecordingListeners {
  /** Called every `RECORDING_PROGRESS_INTERVAL_MS`. */
  onProgress: (progress: RecordingProgress) => void;
  /** A phone call, backgrounding or a recorder error halted recording. Call `stop` or `cancel`. */
  onInterrupted: () => void;
}

export interface RecordingSession {
  /** Rejects if the file cannot be finalized or the session has already ended. */
  stop: () => Promise<Recording>;
  /** Discards the audio. Does nothing if the session has already ended. */
  cancel: () => Promise<void>;
}

export interface AudioRecorder extends Permission {
  /** Keeps the screen awake until the session ends. */
  start: (listeners: RecordingListeners) => Promise<RecordingSession>;
}

export interface PlaybackStatus {
  positionSeconds: number;
  isPlaying: boolean;
  /** True in the one update that reports the end of the file. Seek before playing again. */
  didFinish: boolean;
}

export interface AudioPlayer {
  durationSeconds: number;
  play: () => void;
  pause: () => void;
  seekTo: (positionSeconds: number) => Promise<void>;
  /** Accepts 0.5 to 2 and preserves the pitch. */
  setRate: (rate: number) => void;
  /** Reports every state change and, while playing, every `PLAYBACK_STATUS_INTERVAL_MS`. */
  subscribe: (listener: (status: PlaybackStatus) => void) => Unsubscribe;
  /** Stops playback and frees the player. Later calls to any method do nothing. */
  release: () => void;
}

export interface PickedDocument {
  /** A copy in the temporary directory, with the extension of `name`. */
  path: string;
  name: string;
  sizeBytes: number;
  mimeType: string | null;
}

export interface PrintJob {
  html: string;
  /** Including `.pdf`. The recipient of a share sees this name. */
  fileName: string;
}

export interface SharedFile {
  path: string;
  mimeType: string;
  dialogTitle: string;
}

export type NotificationData = Record<string, unknown>;

interface LocalNotification {
  /** The notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications extends Permission {
  /** Creates or renames the Android channel. Call it before requesting the permission. */
  configureChannel: (channelName: string) => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes the delivered notifications whose `data.userId` is `userId` from the tray. */
  dismissForUser: (userId: string) => Promise<void>;
  /** The first listener also receives the tap that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
}

export interface Connectivity {
  /** Reports the current state asynchronously, then every change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

/** Mount the picker to open it, and unmount it in either callback. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  accessibilityLabel: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** The animation starts when it is mounted. */
export interface LottieViewProps {
  source: AnimationObject;
  loop: boolean;
  style: StyleProp<ViewStyle>;
  onFinish?: () => void;
}

/** The view fills its parent and scrolls through all pages. */
export interface PdfViewProps {
  path: string;
  backgroundColor: string;
  accessibilityLabel: string;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` counts from 1. */
  onPageChange?: (pageNumber: number) => void;
  onError: (error: Error) => void;
}

/** Everything that the app needs from the device. The entry point passes an implementation in. */
export interface PlatformServices {
  /** Server origin, without a trailing slash. */
  apiUrl: string;
  secureStore: SecureStore;
  files: FileStore;
  recorder: AudioRecorder;
  notifications: Notifications;
  connectivity: Connectivity;
  /** Resolves once the stored file is ready to play, and rejects if it cannot be decoded. */
  loadAudio: (path: string) => Promise<AudioPlayer>;
  /** Resolves to null if the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
  /** Renders A4 pages with `PRINT_MARGIN_POINTS` margins. Resolves to a temporary path. */
  printToPdf: (job: PrintJob) => Promise<string>;
  shareFile: (file: SharedFile) => Promise<void>;
  openSettings: () => Promise<void>;
  triggerHaptic: (feedback: HapticFeedback) => void;
  DatePicker: ComponentType<DatePickerProps>;
  LottieView: ComponentType<LottieViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}

export const RECORDING_PROGRESS_INTERVAL_MS = 100;
export const PLAYBACK_STATUS_INTERVAL_MS = 40;
export const PRINT_MARGIN_POINTS = 28;
