import { computeActivityLayout, fitTitleFontSize } from './activityLayout';

test.each([
  [390, 844, 2],
  [844, 390, 2],
  [320, 568, 1.64],
  [568, 320, 1.03],
  [400, 300, 0.71],
])('at %d x %d dp, a fontScale of 2 gives a textScale of %d', (width, height, expectedScale) => {
  expect(computeActivityLayout({ width, height }, 2, 'km').textScale).toBeCloseTo(expectedScale);
});

test.each([
  ['Standard', 18],
  ['Sunday long run', 18],
  ['Wednesday hill workout 1', 15.31],
  ['x'.repeat(24), 12],
])('fits the title "%s" to 120 dp at a font size of %d', (title, expectedFontSize) => {
  expect(fitTitleFontSize(title, 120, 18)).toBeCloseTo(expectedFontSize);
});
