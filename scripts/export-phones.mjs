// Bundles the app for Hermes on both phones, which catches imports that only the web accepts.
import { run } from './run.mjs';

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
console.error('Bundling the app for iOS and Android…');
run(`npx expo export --platform ios --platform android --output-dir .expo/phones ${bytecode}`, {
  cwd: 'app',
  // These bundles are never run, so an address that cannot exist will do.
  env: { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://server.invalid' },
  quiet: true,
});
