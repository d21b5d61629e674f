import type { ExpoConfig } from 'expo/config';

import packageJson from '../../package.json';

export default {
  name: 'Rahle',
  slug: 'rahle-preview',
  version: packageJson.version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
} satisfies ExpoConfig;
