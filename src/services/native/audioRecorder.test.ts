import { AudioModule, getRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { TEMPORARY_DIRECTORY } from '../filePaths';
import { RECORDING_PROGRESS_INTERVAL_MS } from '../platformServices';
import { audioRecorder, FINAL_STATUS_TIMEOUT_MS } from './audioRecorder';
import { fileStore, getStoredFile } from './fileStore';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake');

/** Mirrors AudioRecorder.swift and AudioRecorder.kt in expo-audio. */
function mockNativeRecorder() {
  const outputFile = new File(Paths.document, 'native-output.m4a');
  const state = { isRecording: false, durationMillis: 0, metering: 0, url: outputFile.uri };
  const recorder = {
    state,
    outputFile,
    stopError: null as string | null,
    emitStatus: (status: object) => recorder.addListener.mock.lastCall[1](status),
    addListener: jest.fn(),
    getStatus: () => ({ ...state }),
    prepareToRecordAsync: jest.fn(async () => outputFile.write('audio')),
    record: () => Object.assign(state, { isRecording: true }),
    stop: jest.fn(async () => {
      Object.assign(state, { isRecording: false, durationMillis: 0 });
      const error = recorder.stopError;
      const url = error ? null : state.url;
      recorder.emitStatus({ isFinished: true, hasError: error !== null, error, url });
    }),
    release: jest.fn(),
  };
  (AudioModule.AudioRecorder as jest.Mock).mockReturnValue(recorder);
  return recorder;
}

function createListeners() {
  return { onProgress: jest.fn(), onInterrupted: jest.fn() };
}

async function startRecording() {
  const recorder = mockNativeRecorder();
  const listeners = createListeners();
  return { recorder, listeners, session: await audioRecorder.start(listeners) };
}

function getLastCallOrder(mockFunction: unknown): number {
  return (mockFunction as jest.Mock).mock.invocationCallOrder.at(-1)!;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await fileStore.deleteDirectory(TEMPORARY_DIRECTORY);
});
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('prepares with explicit options for a mono file in the document directory', async () => {
    const { recorder } = await startRecording();

    expect(recorder.prepareToRecordAsync).toHaveBeenCalledWith(
      expect.objectContaining({ directory: 'document', extension: '.m4a', numberOfChannels: 1 }),
    );
  });

  it('selects the AAC encoder of the platform', async () => {
    await startRecording();

    const expected = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  it('allows recording in silent mode before preparing', async () => {
    const { recorder } = await startRecording();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
    );
    expect(getLastCallOrder(setAudioModeAsync)).toBeLessThan(
      getLastCallOrder(recorder.prepareToRecordAsync),
    );
  });

  it('releases the recorder and the screen when preparing fails', async () => {
    const recorder = mockNativeRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Microphone in use'));

    await expect(audioRecorder.start(createListeners())).rejects.toThrow('Microphone in use');

    expect(recorder.release).toHaveBeenCalled();
    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('keeps recording allowed when a session starts while the previous one is ending', async () => {
    const { session } = await startRecording();

    await Promise.all([session.cancel(), startRecording()]);

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: true }),
    );
  });
});

describe('recording', () => {
  it('reports the duration and the input level', async () => {
    const { recorder, listeners } = await startRecording();
    Object.assign(recorder.state, { durationMillis: 1500, metering: -27.5 });

    jest.advanceTimersByTime(RECORDING_PROGRESS_INTERVAL_MS);

    expect(listeners.onProgress).toHaveBeenCalledWith({ durationSeconds: 1.5, level: 0.5 });
  });

  it('keeps the screen awake until the session ends', async () => {
    const { session } = await startRecording();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    await session.stop();

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it('returns the duration from before the native stop', async () => {
    const { recorder, session } = await startRecording();
    recorder.state.durationMillis = 4200;

    expect(await session.stop()).toMatchObject({ durationSeconds: 4.2 });
  });

  it('returns the audio at a path relative to the document directory', async () => {
    const { session } = await startRecording();

    const { path } = await session.stop();

    expect(path).toMatch(/^temporary\/.+\.m4a$/);
    expect(await getStoredFile(path).text()).toBe('audio');
  });

  it('gives consecutive recordings different paths', async () => {
    const first = await (await startRecording()).session.stop();
    const second = await (await startRecording()).session.stop();

    expect(second.path).not.toBe(first.path);
  });

  it('clears allowsRecording only after the native stop', async () => {
    const { recorder, session } = await startRecording();

    await session.stop();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
    );
    expect(getLastCallOrder(setAudioModeAsync)).toBeGreaterThan(getLastCallOrder(recorder.stop));
  });

  it('rejects when the status listener reports a failed stop', async () => {
    const { recorder, session } = await startRecording();
    recorder.stopError = 'stop failed';

    await expect(session.stop()).rejects.toThrow('stop failed');
  });

  it('does not report a requested stop as an interruption', async () => {
    const { listeners, session } = await startRecording();

    await session.stop();

    expect(listeners.onInterrupted).not.toHaveBeenCalled();
  });

  it('leaves no file after a cancel', async () => {
    const { recorder, session } = await startRecording();

    await session.cancel();

    const directories = new Directory(Paths.document, TEMPORARY_DIRECTORY).list() as Directory[];
    expect(directories.flatMap((directory) => directory.list())).toEqual([]);
    expect(recorder.outputFile.exists).toBe(false);
  });
});

describe('interruptions', () => {
  it('reports that the app entered the background', async () => {
    const { listeners } = await startRecording();

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');

    expect(listeners.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('returns the audio from before a phone call paused the recorder', async () => {
    const { recorder, listeners, session } = await startRecording();
    listeners.onInterrupted.mockImplementation(session.stop);
    Object.assign(recorder.state, { isRecording: false, durationMillis: 4200 });

    jest.advanceTimersByTime(RECORDING_PROGRESS_INTERVAL_MS * 3);

    expect(listeners.onInterrupted).toHaveBeenCalledTimes(1);
    const { path, durationSeconds } = await listeners.onInterrupted.mock.results[0]!.value;
    expect([await getStoredFile(path).text(), durationSeconds]).toEqual(['audio', 4.2]);
  });

  it('returns the last reported duration after the system has stopped the recorder', async () => {
    const { recorder, session } = await startRecording();
    recorder.state.durationMillis = 4200;
    jest.advanceTimersByTime(RECORDING_PROGRESS_INTERVAL_MS);

    await recorder.stop();

    expect(await session.stop()).toMatchObject({ durationSeconds: 4.2 });
  });

  it('returns the audio if no status follows the stop', async () => {
    const { recorder, session } = await startRecording();
    recorder.stop.mockResolvedValue(undefined);

    const recording = session.stop();
    await jest.advanceTimersByTimeAsync(FINAL_STATUS_TIMEOUT_MS);

    expect(await getStoredFile((await recording).path).text()).toBe('audio');
  });

  it('reports a recorder error', async () => {
    const { recorder, listeners } = await startRecording();

    recorder.emitStatus({ isFinished: true, hasError: true, error: 'Encoder failed', url: null });

    expect(listeners.onInterrupted).toHaveBeenCalledTimes(1);
  });
});

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('maps granted $granted and canAskAgain $canAskAgain to $expected', async (permission) => {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await audioRecorder.getPermission()).toBe(permission.expected);
});
