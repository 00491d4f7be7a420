import { useMutation, useQuery } from '@tanstack/react-query';
import {
  closeAssessment,
  generateQuestions,
  listAssessments,
  readAssessment,
  revokeSharedLink,
  saveAssessment,
} from '../services/assessments';
import { usePagedBlocks } from './usePagedBlocks';

const REFRESH_MS = 30_000;

export const useAssessments = () =>
  usePagedBlocks({ queryKey: ['assessments'], readPage: listAssessments, refreshMs: REFRESH_MS });

/** An assessment with its questions. It is read once and never from a saved copy, since an edit starts from it. */
export const useAssessment = (id) =>
  useQuery({
    queryKey: ['assessment', id],
    queryFn: () => readAssessment(id),
    enabled: Boolean(id),
    staleTime: 'static',
    gcTime: 0,
    notifyOnChangeProps: ['data', 'error'],
    meta: { transient: true },
  });

export const useSaveAssessment = () => useMutation({ mutationFn: saveAssessment });
export const useCloseAssessment = () => useMutation({ mutationFn: closeAssessment });
export const useRevokeSharedLink = () => useMutation({ mutationFn: revokeSharedLink });
export const useGenerateQuestions = () => useMutation({ mutationFn: generateQuestions });
