import { useMutation } from '@tanstack/react-query';
import {
  deleteDraftJob,
  listJobChoices,
  listPostings,
  readOwnJob,
  saveJob,
  setJobStatus,
} from '../services/recruiterJobs';
import { usePagedRead, useRead } from './useRead';

/** Every job of the recruiter, open ones first, to choose from. */
export const useRecruiterJobs = () => useRead({ queryKey: ['job-choices'], queryFn: listJobChoices });

export const usePostings = (status) =>
  usePagedRead({
    queryKey: ['postings', status],
    queryFn: ({ pageParam }) => listPostings(status, pageParam),
  });

/** Never a saved copy: editing an old one would undo newer changes. */
export const useOwnJob = (id) =>
  useRead({
    queryKey: ['own-job', id],
    queryFn: () => readOwnJob(id),
    enabled: Boolean(id),
    gcTime: 0,
    meta: { transient: true },
  });

export const useSaveJob = () => useMutation({ mutationFn: saveJob });
export const useSetJobStatus = () => useMutation({ mutationFn: setJobStatus });
export const useDeleteDraftJob = () => useMutation({ mutationFn: deleteDraftJob });
