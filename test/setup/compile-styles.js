const fs = require('node:fs');

/** Compiles the Tailwind classes with NativeWind's native compiler, so that Jest resolves device styles. */
module.exports = async function compileStyles() {
  // NativeWind reads this variable when its modules load.
  process.env.NATIVEWIND_OS = 'ios';
  const {
    cssToReactNativeRuntimeOptions,
  } = require('nativewind/dist/metro/common');
  const {
    cssToReactNativeRuntime,
  } = require('react-native-css-interop/dist/css-to-rn');
  const { css } = await require('postcss')(require('tailwindcss')()).process(
    fs.readFileSync('global.css'),
    { from: 'global.css' },
  );
  const styles = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  fs.mkdirSync('build', { recursive: true });
  fs.writeFileSync('build/native-styles.json', JSON.stringify(styles));
};
