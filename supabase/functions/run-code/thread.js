import { runInNewContext } from 'node:vm';
import { RAN_TOO_LONG, runProgram } from './runProgram.js';

const TIMEOUT_MS = 5000;

let deadline;

// Deno's Worker.terminate() does not interrupt running code, but a vm timeout does.
function runWithTimeout(callback) {
  deadline ??= Date.now() + TIMEOUT_MS;
  return runInNewContext('callback()', { callback }, { timeout: Math.max(deadline - Date.now(), 1) });
}

self.onmessage = async ({ data: program }) => {
  try {
    self.postMessage(await runProgram(program, runWithTimeout));
  } catch (error) {
    if (error.code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
    self.postMessage(program.calls.map(() => RAN_TOO_LONG));
  }
};
