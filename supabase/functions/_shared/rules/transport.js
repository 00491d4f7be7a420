/** When a call's body is a file, its input travels in this header as URI-encoded JSON. */
export const INPUT_HEADER = 'x-foothold-input';
export const WORKER_SECRET_HEADER = 'x-worker-secret';

/** Options for the SDK's functions.invoke, for an input and perhaps a file's ArrayBuffer. */
export const invokeOptions = (input, file) =>
  file
    ? { body: file, headers: { [INPUT_HEADER]: encodeURIComponent(JSON.stringify(input)) } }
    : { body: input };
