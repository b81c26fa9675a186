const { expo } = require('../app.json');

// The paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  name: 'Cuspid Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { output: 'single' },
  experiments: { ...config.experiments, typedRoutes: false },
};
