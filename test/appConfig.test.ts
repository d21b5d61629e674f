import createAppConfig from '../app.config';

function setEnvironment(nodeEnv: string, apiUrl: string) {
  jest.replaceProperty(process, 'env', { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl });
}

afterEach(() => jest.restoreAllMocks());

it.each(['', 'http://rahle.test', 'rahle.test'])(
  'refuses a release build with the API URL "%s"',
  (apiUrl) => {
    setEnvironment('production', apiUrl);

    expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('accepts a release build with an HTTPS API URL', () => {
  setEnvironment('production', 'https://rahle.test');

  expect(createAppConfig).not.toThrow();
});

it('accepts a LAN address over HTTP in development', () => {
  setEnvironment('development', 'http://192.168.1.20:4000');

  expect(createAppConfig).not.toThrow();
});

it('explains the microphone permission in Turkish and English', () => {
  expect(createAppConfig().locales).toEqual({
    tr: { ios: { NSMicrophoneUsageDescription: expect.stringContaining('mikrofon') } },
    en: { ios: { NSMicrophoneUsageDescription: expect.stringContaining('microphone') } },
  });
});

it.each(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  "blocks the Android template's %s permission",
  (name) => {
    expect(createAppConfig().android?.blockedPermissions).toContain(`android.permission.${name}`);
  },
);

it('keeps the layout left to right on a phone with a right-to-left language', () => {
  expect(createAppConfig().plugins).toContainEqual([
    'expo-localization',
    expect.objectContaining({ supportsRTL: false }),
  ]);
});
