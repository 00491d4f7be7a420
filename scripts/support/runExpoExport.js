import { availableParallelism } from 'node:os';
import { run } from './commands.js';

export function runExpoExport(outputDirectory, flags, env) {
  // By default Metro uses a single worker on a 2-core machine.
  const workerCount = String(availableParallelism());
  return run(
    'npx',
    ['expo', 'export', '--output-dir', outputDirectory, '--max-workers', workerCount, ...flags],
    {
      env: { EXPO_NO_TELEMETRY: '1', ...env },
    },
  );
}
