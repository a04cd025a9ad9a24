const defaultTheme = require('tailwindcss/defaultTheme');

const { shared, light, dark } = require('./lib/theme/tokens.json');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const createVariables = (tokens) => mapEntries(tokens, ([name, color]) => [`--${name}`, color]);

module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  safelist: ['dark'],
  presets: [require('nativewind/preset')],
  theme: {
    // Spacing is in px and type in rem, so a browser's font size scales text alone, as a phone's text size does.
    spacing: mapEntries(defaultTheme.spacing, ([step]) => [step, step === 'px' ? '1px' : `${step * 4}px`]),
    extend: {
      borderRadius: { md: '6px', lg: '8px', xl: '12px' },
      colors: {
        ...mapEntries(shared, ([name, color]) => [convertToKebabCase(name), color]),
        ...mapEntries(light, ([name]) => [convertToKebabCase(name), `var(--${name})`]),
      },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': createVariables(light), '.dark:root': createVariables(dark) })],
};
