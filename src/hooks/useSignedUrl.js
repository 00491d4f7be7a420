import { signedUrlOf } from '../services/files';
import { useMediaSource } from './useMediaSource';

/** A short-lived address for a file in a private bucket. Call `renew` when the file fails to load. */
export const useSignedUrl = (bucket, key) => useMediaSource(bucket, key, () => signedUrlOf(bucket, key));
