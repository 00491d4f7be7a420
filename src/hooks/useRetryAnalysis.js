import { useMutation } from '@tanstack/react-query';
import { retryAnswerScoring, retryVideoAnalysis } from '../services/analysisRetries';

export const useRetryVideoAnalysis = () => useMutation({ mutationFn: retryVideoAnalysis });

export const useRetryAnswerScoring = () => useMutation({ mutationFn: retryAnswerScoring });
