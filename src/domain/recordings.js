export const MAX_INTRO_SEC = 90;
// A camera that is stopped sooner may have written no frame.
export const MIN_TAKE_SEC = 1;
// Three minutes then come to about 24 MB, half of what the bucket takes.
export const VIDEO_BITS_PER_SEC = 1_000_000;

const VIDEO_TYPES = { mp4: 'video/mp4', webm: 'video/webm', mov: 'video/quicktime' };

export const extensionOf = (name) => name.split('.').pop().toLowerCase();

export const videoTypeOf = (name) => VIDEO_TYPES[extensionOf(name)];
