// Makes the Android and iOS bundles, which catch imports that only the browser accepts.
import { expoExport } from './lib/expo.js';
import { installIfStale } from './lib/install.js';
import { inRoot } from './lib/run.js';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

installIfStale();
expoExport(['--platform', 'android', '--platform', 'ios', ...bytecode], inRoot('apps/manager/dist'));
