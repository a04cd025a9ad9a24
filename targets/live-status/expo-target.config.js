const tokens = require('../../lib/theme/tokens.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LiveStatusWidget',
  displayName: 'Stillmile',
  bundleIdentifier: '.livestatus',
  deploymentTarget: '16.4',
  // The Dynamic Island is always black, so the widget uses the dark palette in both schemes.
  colors: {
    ...tokens.shared,
    ...tokens.dark,
    $accent: tokens.dark.accentText,
    $widgetBackground: tokens.dark.background,
  },
};
