const tokens = require('../../lib/theme/tokens.json');

/** Converts linear sRGB to linear Display P3. Both colour spaces use the same transfer function. */
const SRGB_TO_P3_MATRIX = [
  [0.8225, 0.1775, 0],
  [0.0332, 0.9668, 0],
  [0.0171, 0.0724, 0.9105],
];

const decodeGamma = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const encodeGamma = (value) => (value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055);

/** The plugin labels every colour as Display P3 without converting it, which would oversaturate the sRGB tokens. */
function convertToDisplayP3(hexColor) {
  const channels = [1, 3, 5].map((offset) => decodeGamma(parseInt(hexColor.slice(offset, offset + 2), 16) / 255));
  const hexChannels = SRGB_TO_P3_MATRIX.map((row) => {
    const linearValue = row.reduce((sum, weight, index) => sum + weight * channels[index], 0);
    const byteValue = Math.round(encodeGamma(linearValue) * 255);
    return byteValue.toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}${hexColor.slice(7)}`;
}

// The Dynamic Island is always black, so the widget uses the dark palette in both schemes.
const SRGB_COLORS = {
  ...tokens.shared,
  ...tokens.dark,
  $accent: tokens.dark.accentText,
  $widgetBackground: tokens.dark.background,
};

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LiveStatusWidget',
  displayName: 'Stillmile',
  bundleIdentifier: '.livestatus',
  deploymentTarget: '16.4',
  colors: Object.fromEntries(Object.entries(SRGB_COLORS).map(([name, color]) => [name, convertToDisplayP3(color)])),
};
