import { fail, inRoot, tool } from './run.js';

export function expoExport(flags, outputDir, env) {
  const exported = tool(['expo', 'export', ...flags, '--output-dir', outputDir], {
    cwd: inRoot('apps/manager'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (!exported) fail('The app did not build; the messages above say why.');
}
