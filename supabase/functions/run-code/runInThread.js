/** runProgram in a Worker, so that a slow program does not block the other functions in this process. */
export function runInThread(program) {
  const thread = new Worker(new URL('./thread.js', import.meta.url), { type: 'module' });
  const { promise, resolve, reject } = Promise.withResolvers();
  thread.onmessage = ({ data }) => resolve(data);
  thread.onerror = (event) => {
    // Left alone, a thread's error ends the whole process.
    event.preventDefault();
    reject(new Error(event.message));
  };
  thread.postMessage(program);
  return promise.finally(() => thread.terminate());
}
