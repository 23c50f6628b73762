import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Toyback',
  slug: 'toyback',
  scheme: 'toyback',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
