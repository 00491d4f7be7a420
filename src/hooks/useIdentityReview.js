import { useMutation } from '@tanstack/react-query';
import { isStillChecking, PHOTO_BUCKET } from '../domain/identityCheck';
import { decideIdentity, readIdentityCheck } from '../services/identityChecks';
import { useRead } from './useRead';
import { useSignedUrl } from './useSignedUrl';

const POLL_MS = 4000;

export function useIdentityReview(attemptId) {
  const check = useRead({
    queryKey: ['identity-check', attemptId],
    queryFn: () => readIdentityCheck(attemptId),
    refetchInterval: ({ state }) => isStillChecking(state.data) && POLL_MS,
  });
  const keys = check.data?.photo_keys;
  const photos = {
    id: useSignedUrl(PHOTO_BUCKET, keys?.id),
    selfie: useSignedUrl(PHOTO_BUCKET, keys?.selfie),
  };
  const decision = useMutation({ mutationFn: (isSamePerson) => decideIdentity(attemptId, isSamePerson) });
  return { check, photos, decision };
}
