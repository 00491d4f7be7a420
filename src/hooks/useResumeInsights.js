import { useState } from 'react';
import { readResumeInsights } from '../services/documents';
import { useDocumentAnalysis } from './useDocumentAnalysis';
import { useFormDraft } from './useFormDraft';

/** The latest result stays on this device until it is cleared. `insights` is undefined while that is read. */
export function useResumeInsights() {
  const { stored, keep, discard } = useFormDraft('resume-insights');
  const [latest, setLatest] = useState();
  const analysis = useDocumentAnalysis(readResumeInsights, (insights) => {
    setLatest(insights);
    keep(insights);
  });

  function clear() {
    setLatest(null);
    discard();
  }

  return { ...analysis, insights: latest === undefined ? stored : latest, clear };
}
