const { platformSelect } = require('nativewind/theme');
const { PALETTES } = require('./src/theme/colors');

const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map(token => [
    token,
    `rgb(var(--${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind drops Tailwind's own tabular-nums on a device.
  corePlugins: { fontVariantNumeric: false },
  plugins: [
    ({ addUtilities }) =>
      addUtilities({
        '.tabular-nums': {
          'font-variant': 'tabular-nums',
          '-rn-font-variant': 'tabular-nums',
        },
      }),
  ],
  theme: {
    extend: {
      colors,
      borderRadius: { control: '10px', card: '14px', sheet: '22px' },
      fontSize: {
        display: ['32px', '38px'],
        title: ['22px', '28px'],
        headline: ['17px', '22px'],
        body: ['15px', '20px'],
        footnote: ['13px', '18px'],
        caption: ['11px', '14px'],
      },
      fontFamily: {
        mono: platformSelect({ ios: 'Menlo', default: 'monospace' }),
      },
    },
  },
};
