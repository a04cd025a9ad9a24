import { ZONE_COUNT } from '@/lib/workout/zones';

import { BACKGROUNDS, findBackground, selectGradient } from './backgrounds';
import { PALETTES } from './palette';

const FRACTIONS = Array.from({ length: 33 }, (_, index) => index / 32);

function parseColor(hex) {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));
}

function blendColors(from, to, fraction) {
  return from.map((channel, index) => Math.round(channel + (to[index] - channel) * fraction));
}

function computeLuminance(color) {
  const [red, green, blue] = color
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(left, right) {
  const ratio = (computeLuminance(left) + 0.05) / (computeLuminance(right) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function sampleGradient(hexColors) {
  const colors = hexColors.map(parseColor);
  return colors
    .slice(1)
    .flatMap((color, index) => FRACTIONS.map((fraction) => blendColors(colors[index], color, fraction)));
}

/** Each position of a gradient, at each opacity of a cross-fade to each other gradient. */
function listFrameColors({ gradients }, scheme) {
  const layers = gradients.map((gradient) => sampleGradient(gradient[scheme]));
  return layers.flatMap((lowerLayer, layerIndex) =>
    layers
      .slice(layerIndex)
      .flatMap((upperLayer) =>
        FRACTIONS.flatMap((opacity) =>
          lowerLayer.map((color, index) => blendColors(color, upperLayer[index], opacity)),
        ),
      ),
  );
}

test('computes the WCAG reference contrasts', () => {
  expect(computeContrast(parseColor('#000000'), parseColor('#FFFFFF'))).toBeCloseTo(21);
  expect(computeContrast(parseColor('#767676'), parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(BACKGROUNDS)('$name', (background) => {
  test.each([
    ['light', 'foreground'],
    ['light', 'mutedForeground'],
    ['dark', 'foreground'],
    ['dark', 'mutedForeground'],
  ])('keeps %s %s text at 4.5:1 on every frame', (scheme, token) => {
    const textColor = parseColor(PALETTES[scheme][token]);
    const minContrast = listFrameColors(background, scheme).reduce(
      (minimum, color) => Math.min(minimum, computeContrast(color, textColor)),
      Infinity,
    );
    expect(minContrast).toBeGreaterThanOrEqual(4.5);
  });
});

test('only the zone background changes with the zone', () => {
  const gradientCounts = BACKGROUNDS.map((background) => [
    background.id,
    new Set(Array.from({ length: ZONE_COUNT + 1 }, (_, zoneIndex) => selectGradient(background, zoneIndex))).size,
  ]);
  expect(Object.fromEntries(gradientCounts)).toEqual({ aurora: 1, sunrise: 1, zone: 6 });
});

test.each([null, 'unknown'])('finds no background for id %s', (id) => {
  expect(findBackground(id)).toBeUndefined();
});
