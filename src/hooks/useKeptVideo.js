import { AppError } from '../domain/errors';
import { fileStore } from '../lib/fileStore';
import { useMediaSource } from './useMediaSource';

async function addressOf(name) {
  const uri = await fileStore.uriOf(name);
  if (!uri) throw new AppError('file_missing', 'This recording is no longer on this device.', 404);
  return uri;
}

/** A player's source for a recording that has not left the device. */
export const useKeptVideo = (recording) =>
  useMediaSource('device', recording?.name, () => addressOf(recording.name));
