export const MAX_ANSWER_CHARS = 50_000;
export const MAX_AUDIO_SEC = 180;
export const MAX_AUDIO_BYTES = 5 * 2 ** 20;
export const MAX_PHOTO_BYTES = 2 * 2 ** 20;
export const MAX_NAME_CHARS = 80;
