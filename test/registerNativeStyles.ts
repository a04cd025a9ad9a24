import { execFileSync } from 'node:child_process';

import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

let css: string | undefined;

/** Makes `className` resolve to styles, as Metro's NativeWind step does for a phone. Call it before each test. */
export function registerNativeStyles(): void {
  css ??= execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
