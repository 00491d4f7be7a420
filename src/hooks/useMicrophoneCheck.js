import { useEffect, useState } from 'react';
import { microphoneProblems } from '../config/speech';
import { useMicrophone } from './useMicrophone';

/** Finds out before the clock starts whether speech can be recorded, when that `isNeeded`. */
export function useMicrophoneCheck(isNeeded) {
  const microphone = useMicrophone();
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    // This check can finish after findsNewProblem, and must not clear its result.
    if (isNeeded) microphone.knownProblem().then((found) => setProblem((current) => current ?? found));
  }, [isNeeded, microphone]);

  return {
    problem: microphoneProblems[problem],
    lookAgain: () => microphone.knownProblem().then(setProblem),

    /** Asks for access. Resolves to true if that shows a problem that was not on screen yet. */
    async findsNewProblem() {
      if (!isNeeded || problem) return false;
      const found = await microphone.requestAccess();
      setProblem(found);
      return Boolean(found);
    },
  };
}
