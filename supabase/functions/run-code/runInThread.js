import { RAN_TOO_LONG } from './runProgram.js';

const DEADLINE_MS = 10_000;

/** runProgram, in a thread that is ended at a deadline. */
export function runInThread(program) {
  const thread = new Worker(new URL('./thread.js', import.meta.url), { type: 'module' });
  const { promise, resolve, reject } = Promise.withResolvers();
  const timer = setTimeout(() => resolve(program.calls.map(() => RAN_TOO_LONG)), DEADLINE_MS);
  thread.onmessage = ({ data }) => resolve(data);
  thread.onerror = (event) => {
    // Left alone, a thread's error ends the whole process.
    event.preventDefault();
    reject(new Error(event.message));
  };
  thread.postMessage(program);
  return promise.finally(() => {
    clearTimeout(timer);
    thread.terminate();
  });
}
