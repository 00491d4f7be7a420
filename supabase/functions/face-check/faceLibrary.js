import process from 'node:process';
import { NETWORK_FILES, RUNTIME_FILE, WEIGHTS_BUCKET } from '../_shared/rules/faceModel.js';
import { download } from './download.js';

// What TensorFlow asks of a platform that is neither a browser nor Node.
const DENO_PLATFORM = {
  fetch: (address) => fetch(address),
  now: () => performance.now(),
  isTypedArray: ArrayBuffer.isView,
};

let starting;
let loading;

/** TensorFlow takes Deno for Node, and then fails, unless process.versions is hidden while it starts. */
async function asIfNotNode(start) {
  const versions = Object.getOwnPropertyDescriptor(process, 'versions');
  Object.defineProperty(process, 'versions', { value: {}, configurable: true });
  try {
    return await start();
  } finally {
    Object.defineProperty(process, 'versions', versions);
  }
}

async function startLibrary(runtime) {
  const library = await import('npm:@vladmandic/face-api@1.7.15/dist/face-api.esm.js');
  const { tf, env } = library;
  env.setEnv(env.createNodejsEnv());
  tf.setPlatform('deno', DENO_PLATFORM);
  tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
  const address = URL.createObjectURL(runtime);
  const builds = ['tfjs-backend-wasm.wasm', RUNTIME_FILE, 'tfjs-backend-wasm-threaded-simd.wasm'];
  // It wants an address for each of its three builds, and with threads off reads only ours.
  tf.setWasmPaths(Object.fromEntries(builds.map((build) => [build, address])), true);
  if (!(await tf.setBackend('wasm'))) throw new Error('The face model’s runtime did not start.');
  return library;
}

async function loadNetwork({ tf, nets }, [network, files]) {
  const [manifest, weights] = await Promise.all(
    [files.manifest, files.weights].map((file) => download(WEIGHTS_BUCKET, file)),
  );
  const [{ weights: layout }] = JSON.parse(await manifest.text());
  nets[network].loadFromWeightMap(tf.io.decodeWeights(await weights.arrayBuffer(), layout));
}

async function load() {
  const runtime = await download(WEIGHTS_BUCKET, RUNTIME_FILE);
  const library = await (starting ??= asIfNotNode(() => startLibrary(runtime)));
  await Promise.all(Object.entries(NETWORK_FILES).map((entry) => loadNetwork(library, entry)));
  return library;
}

/** The face library with its weights, loaded once. After a failed download the next call tries again. */
export const faceLibrary = () =>
  (loading ??= load().catch((error) => {
    loading = undefined;
    throw error;
  }));
