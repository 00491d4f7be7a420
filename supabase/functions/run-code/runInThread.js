import { RAN_TOO_LONG } from './runProgram.js';

const DEADLINE_MS = 5000;

/** runProgram, in a thread that is ended at a deadline. */
export function runInThread(program) {
  const thread = new Worker(new URL('./thread.js', import.meta.url), { type: 'module' });
  const { promise, resolve, reject } = Promise.withResolvers();
  const giveUp = () => resolve(program.calls.map(() => RAN_TOO_LONG));
  let timer;
  thread.onmessage = ({ data }) => {
    // The time that the thread takes to load is not the program's.
    if (data === 'started') timer = setTimeout(giveUp, DEADLINE_MS);
    else resolve(data);
  };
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
