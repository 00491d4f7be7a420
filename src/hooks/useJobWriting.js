import { useMutation } from '@tanstack/react-query';
import { draftJob, readJobDescription } from '../services/documents';
import { useDocumentAnalysis } from './useDocumentAnalysis';

export const useJobUpload = (onRead) => useDocumentAnalysis(readJobDescription, onRead);

export const useJobDraft = (onDrafted) => useMutation({ mutationFn: draftJob, onSuccess: onDrafted });
