import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Autocross',
  slug: 'autocross-results-tracker',
  version: '0.1.0',
  scheme: 'autocross',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
