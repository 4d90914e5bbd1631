const { expo } = require('../app.json');

// This project only serves JavaScript. Icons and config plugins apply to builds of the root project.
module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  icon: undefined,
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { ...expo.web, favicon: '../assets/favicon.png' },
  plugins: [],
  experiments: { ...expo.experiments, typedRoutes: false },
};
