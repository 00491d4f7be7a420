export const PHOTO_BUCKET = 'identity-photos';
export const PHOTO_KINDS = ['id', 'selfie'];
/** The phone shrinks a photo's longer side to this, which keeps the face check inside a function's memory. */
export const PHOTO_SIDE_PX = 1280;
