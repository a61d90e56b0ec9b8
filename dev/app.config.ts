import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import app from '../app.config';

const withRootAssets = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../assets/')) as ExpoConfig;

const config: ExpoConfig = {
  ...withRootAssets,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
};

export default config;
