// Compiles the iOS and Android bundles, which catches imports that only a browser accepts.
import { exportApp } from './expo.mjs';

exportApp({
  platforms: ['ios', 'android'],
  outputDir: '.cache/phones',
  // As in a release build, debug tables go into a source map. Hermes's compiler is not published for Linux on Arm.
  flags: process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : ['--source-maps'],
});
