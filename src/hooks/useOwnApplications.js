import { listOwnApplications, readCandidateDashboard, readTimeline } from '../services/ownApplications';
import { usePagedRead, useRead } from './useRead';

export const useCandidateDashboard = () =>
  useRead({ queryKey: ['candidate-dashboard'], queryFn: readCandidateDashboard });

export const useOwnApplications = (stage) =>
  usePagedRead({
    queryKey: ['own-applications', stage],
    queryFn: ({ pageParam }) => listOwnApplications(stage, pageParam),
  });

export const useTimeline = (applicationId) =>
  useRead({ queryKey: ['timeline', applicationId], queryFn: () => readTimeline(applicationId) });
