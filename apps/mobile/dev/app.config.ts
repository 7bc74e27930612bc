import { resolve } from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

// The development entry point has no native project: it runs in a debug build of the real app.
const { exp: app } = getConfig(resolve(__dirname, '..'), { skipPlugins: true });

const config: ExpoConfig = {
  name: app.name,
  slug: app.slug,
  scheme: app.scheme,
  version: app.version,
  userInterfaceStyle: app.userInterfaceStyle,
  web: { lang: 'tr', output: 'single' },
};

export default config;
