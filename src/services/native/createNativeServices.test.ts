import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createTemporaryPath } from '../filePaths';
import { createNativeServices } from './createNativeServices';
import { fileStore } from './fileStore';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('./audioRecorder', () => ({}));
jest.mock('./DatePicker', () => ({}));
jest.mock('./LottieView', () => ({}));
jest.mock('./notifications', () => ({ createNotifications: jest.fn() }));
jest.mock('./PdfView', () => ({}));

const API_URL = 'https://api.rahle.test';

it('names the missing setting when no server address is configured', () => {
  expect(() => createNativeServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash from the server address', () => {
  expect(createNativeServices(`${API_URL}/`).apiUrl).toBe(API_URL);
});

it('enables playback in silent mode at launch', () => {
  createNativeServices(API_URL);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

it("deletes temporary files at launch and keeps a user's files", async () => {
  const temporaryPath = createTemporaryPath('sheet.pdf');
  await fileStore.write(temporaryPath, 'PIN');
  await fileStore.write('users/1/queued.m4a', 'audio');

  createNativeServices(API_URL);

  expect(await fileStore.exists(temporaryPath)).toBe(false);
  expect(await fileStore.exists('users/1/queued.m4a')).toBe(true);
});

it('deletes the file of a recording that was running when the app was killed', async () => {
  const path = `${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}/recording-1.m4a`;
  await fileStore.write(path, 'audio');

  createNativeServices(API_URL);

  expect(await fileStore.exists(path)).toBe(false);
});
