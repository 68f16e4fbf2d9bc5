const tsx = require('tsx/cjs/api');

const { default: appConfig } = tsx.require('../app.config.ts', __filename);

// The app's paths are relative to the repository root, and this project is one directory below.
const config = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
  plugins: config.plugins.filter((plugin) => plugin !== '../plugins/withoutDevClient.ts'),
};
