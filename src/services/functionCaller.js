import { AppError, noConnection, serverFault } from '../domain/errors';
import { invokeOptions } from '../domain/transport';

const TIMEOUT_MS = 15_000;
// About 40 kbit/s: a file gets the time that a very poor connection needs.
const SLOWEST_BYTES_PER_MS = 5;

export const timeoutFor = (bytes = 0, baseMs = TIMEOUT_MS) =>
  baseMs + Math.ceil(bytes / SLOWEST_BYTES_PER_MS);

async function refusalOf(response) {
  const reply = await response.json().catch(() => null);
  // A reply that is not ours came from a gateway or a Wi-Fi portal, and says nothing about the call.
  return reply?.error?.code
    ? new AppError(reply.error.code, reply.error.message, response.status)
    : serverFault(502);
}

/** Calls an Edge Function through the SDK's functions client. `file` is an ArrayBuffer. */
export async function invokeFunction(functions, name, input, { file, timeoutMs } = {}) {
  const timeout = timeoutFor(file?.byteLength ?? JSON.stringify(input).length, timeoutMs);
  const { data, error, response } = await functions.invoke(name, { ...invokeOptions(input, file), timeout });
  if (error) throw response ? await refusalOf(response) : noConnection();
  if (typeof data !== 'object') throw noConnection();
  return data;
}
