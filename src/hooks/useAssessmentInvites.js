import { useMutation } from '@tanstack/react-query';
import { settings } from '../config/settings';
import { invitesFile } from '../domain/assessmentCsv';
import { inviteMessage } from '../domain/guestInvites';
import {
  exportInvites,
  inviteAgain,
  inviteGuests,
  listInvites,
  revokeInvite,
  setExtraTime,
} from '../services/assessmentInvites';
import { useAccount } from './useAccount';
import { usePagedBlocks, whileSameSubject } from './usePagedBlocks';
import { useTextFile } from './useTextFile';

const REFRESH_MS = 10_000;

export const useAssessmentInvites = (assessmentId, search) =>
  usePagedBlocks({
    queryKey: ['assessment-invites', assessmentId, search],
    readPage: (offset) => listInvites(assessmentId, search, offset),
    refreshMs: REFRESH_MS,
    placeholderData: whileSameSubject(assessmentId),
    meta: { transient: Boolean(search) },
  });

export const useInviteGuests = () => useMutation({ mutationFn: inviteGuests });
export const useInviteAgain = () => useMutation({ mutationFn: inviteAgain });
export const useSetExtraTime = () => useMutation({ mutationFn: setExtraTime });
export const useRevokeInvite = () => useMutation({ mutationFn: revokeInvite });

export function useExportInvites() {
  const handOver = useTextFile();
  return useMutation({
    mutationFn: async ({ id, title }) =>
      handOver(invitesFile(title, (await exportInvites(id)).rows, settings.webOrigin)),
  });
}

/** A function that writes the ready message for one of an assessment's invites. */
export function useInviteMessage(assessment) {
  const recruiter = useAccount();
  return (invite) => inviteMessage({ invite, assessment, recruiter, webOrigin: settings.webOrigin });
}
