import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import {
  NETWORK_FILES,
  RUNTIME_FILE,
  WEIGHTS_BUCKET,
} from '../supabase/functions/_shared/rules/faceModel.js';

const SOURCES = [
  `node_modules/@tensorflow/tfjs-backend-wasm/dist/${RUNTIME_FILE}`,
  ...Object.values(NETWORK_FILES)
    .flatMap(Object.values)
    .map((file) => `node_modules/@vladmandic/face-api/model/${file}`),
];

/** Fills the private bucket that the face check loads its model from. Running it again changes nothing. */
export async function uploadFaceWeights(serviceClient) {
  for (const path of SOURCES) {
    const { error } = await serviceClient.storage
      .from(WEIGHTS_BUCKET)
      .upload(basename(path), await readFile(path), {
        contentType: 'application/octet-stream',
        upsert: true,
      });
    if (error) throw new Error(`Could not upload ${basename(path)} to ${WEIGHTS_BUCKET}: ${error.message}`);
  }
}
