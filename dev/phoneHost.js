import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { addressProblem } from '../supabase/functions/_shared/rules/addresses.js';

const isListening = (host, port) =>
  new Promise((resolve) => {
    const server = createServer().on('error', ({ code }) => resolve(code === 'EADDRINUSE'));
    server.listen(port, host, () => server.close(() => resolve(false)));
  });

/** This computer's address on a private network, if the local Supabase listens there for a phone to reach. */
export async function phoneHost(supabaseUrl) {
  const host = Object.values(networkInterfaces())
    .flat()
    .find(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && !addressProblem('', `http://${address}`),
    )?.address;
  // Linux reports a port as taken when it is held on every address. Elsewhere the CLI's Docker always holds it so.
  const isReachable =
    host && (process.platform !== 'linux' || (await isListening(host, new URL(supabaseUrl).port)));
  return isReachable ? host : undefined;
}
