import { formatDay } from '../utils/time';

export * from '../../supabase/functions/_shared/rules/identityPhotos';

const BADGES = {
  passed: { label: 'ID check passed', tone: 'good' },
  review: { label: 'ID to review', tone: 'gold' },
  failed: { label: 'ID check failed', tone: 'bad' },
};

/** A Badge's props for an attempt's identity check, or undefined when it has none. */
export const identityBadge = (status) => BADGES[status];

const BY_EYE = 'Compare the photos yourself.';
const ANOTHER_WAY = 'Confirm who they are another way, such as at an interview.';

const FINDINGS = {
  declined: ['The face check was declined', ANOTHER_WAY],
  no_camera: ['No camera could be used', ANOTHER_WAY],
  awaiting_photos: ['Waiting for the photos', 'They are sent in the background, and have not both arrived.'],
  checking: ['Comparing the faces', 'This takes a few seconds.'],
  match: [
    'Faces match',
    'The built-in check cannot tell whether the ID is genuine or the selfie was taken live.',
  ],
  no_match: [
    'No clear match',
    `The built-in check is strict, so this is common for the same person too. ${BY_EYE}`,
  ],
  no_face_on_id: ['No face found on the ID', BY_EYE],
  no_face_in_selfie: ['No face found in the selfie', BY_EYE],
  same_picture: ['The same picture was sent twice', ANOTHER_WAY],
  unavailable: ['The photos could not be compared', BY_EYE],
};

/** What the check found, with advice for as long as there is something to decide. */
export function findingWords(check) {
  const [title, advice] = FINDINGS[check.finding];
  if (check.decided_at)
    return { title: 'Decided by you', advice: `Before that: ${title[0].toLowerCase()}${title.slice(1)}.` };
  return { title, advice: check.photos_expired && check.status === 'review' ? ANOTHER_WAY : advice };
}

export const isStillChecking = (check) => ['awaiting_photos', 'checking'].includes(check?.finding);

/** What happens next to the photos and the decision, or nothing when there is neither. */
export function keepingNote(check) {
  const day = formatDay(check.photos_expire_at);
  const hasPhotos = Object.keys(check.photo_keys).length > 0;
  if (check.photos_expired) return `The photos were deleted on ${day}.`;
  if (!check.decided_at) return hasPhotos && `The photos are deleted on ${day}.`;
  return (
    check.can_decide && `You can change this until ${day}${hasPhotos ? ', when the photos are deleted' : ''}.`
  );
}
