import { useMutation } from '@tanstack/react-query';
import { useToast } from '../context/ToastContext';
import { resultsFile } from '../domain/assessmentCsv';
import { isChanging } from '../domain/answerScores';
import {
  addAttemptTime,
  correctAnswerKey,
  decideLateAnswer,
  exportResults,
  listResults,
  readAttempt,
  scoreByHand,
} from '../services/assessmentResults';
import { usePagedBlocks, whileSameSubject } from './usePagedBlocks';
import { useRead } from './useRead';
import { useTextFile } from './useTextFile';

const REFRESH_MS = 5000;
const SETTLED_REFRESH_MS = 30_000;

export const useAssessmentResults = (assessmentId, filters) =>
  usePagedBlocks({
    queryKey: ['assessment-results', assessmentId, filters],
    readPage: (offset) => listResults(assessmentId, filters, offset),
    refreshMs: REFRESH_MS,
    placeholderData: whileSameSubject(assessmentId),
    meta: { transient: Boolean(filters.search) },
  });

export const useAttemptResult = (attemptId) =>
  useRead({
    queryKey: ['attempt-result', attemptId],
    queryFn: () => readAttempt(attemptId),
    refetchInterval: ({ state }) => (state.data && isChanging(state.data) ? REFRESH_MS : SETTLED_REFRESH_MS),
  });

export function useAddAttemptTime() {
  const toast = useToast();
  return useMutation({
    mutationFn: addAttemptTime,
    onSuccess: (_reply, { minutes }) => toast(`${minutes} min added`),
  });
}

export const useScoreByHand = () => useMutation({ mutationFn: scoreByHand });
export const useDecideLateAnswer = () => useMutation({ mutationFn: decideLateAnswer });
export const useCorrectAnswerKey = () => useMutation({ mutationFn: correctAnswerKey });

export function useExportResults() {
  const handOver = useTextFile();
  return useMutation({
    mutationFn: async ({ id, title }) => handOver(resultsFile(title, await exportResults(id))),
  });
}
