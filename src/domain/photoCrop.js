import { PHOTO_SIDE_PX } from '../../supabase/functions/_shared/rules/identityPhotos';

export const PHOTO_QUALITY = 0.8;

/** The square of a camera's picture that the viewfinder shows, and the size at which it is sent. */
export function photoCrop(width, height) {
  const side = Math.min(width, height);
  return {
    x: Math.floor((width - side) / 2),
    y: Math.floor((height - side) / 2),
    side,
    sentSide: Math.min(side, PHOTO_SIDE_PX),
  };
}
