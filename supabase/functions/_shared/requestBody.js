import { AppError } from './rules/appError.js';
import { INPUT_HEADER } from './rules/transport.js';

/** Reads a body, and stops at the limit whatever length the request declared. */
async function readBytes(request, maxBytes) {
  let size = 0;
  const limiter = new TransformStream({
    transform(chunk, stream) {
      size += chunk.length;
      if (size > maxBytes) {
        throw new AppError(
          'too_large',
          `This is over the limit of ${Math.floor(maxBytes / 2 ** 20)} MB.`,
          413,
        );
      }
      stream.enqueue(chunk);
    },
  });
  return new Uint8Array(await new Response(request.body?.pipeThrough(limiter)).arrayBuffer());
}

/** The call's input and, when the body is a file, its bytes. */
export async function readCall(request, maxBytes) {
  const bytes = await readBytes(request, maxBytes);
  const header = request.headers.get(INPUT_HEADER);
  try {
    return header
      ? { input: { ...JSON.parse(decodeURIComponent(header)) }, file: bytes }
      : { input: { ...JSON.parse(new TextDecoder().decode(bytes)) } };
  } catch {
    throw new AppError('bad_input', 'The request is not valid JSON.');
  }
}
