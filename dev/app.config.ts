import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Kumoji preview',
  slug: 'kumoji-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/icons/app-icon.png' },
  experiments: { reactCompiler: true },
};

export default config;
