export const WEIGHTS_BUCKET = 'face-weights';
export const RUNTIME_FILE = 'tfjs-backend-wasm-simd.wasm';

const filesOf = (name) => ({ manifest: `${name}_model-weights_manifest.json`, weights: `${name}_model.bin` });

/** The face library's networks, and the files of each that set-up copies into the bucket. */
export const NETWORK_FILES = {
  tinyFaceDetector: filesOf('tiny_face_detector'),
  faceLandmark68Net: filesOf('face_landmark_68'),
  faceRecognitionNet: filesOf('face_recognition'),
};
