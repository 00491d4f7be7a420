import { useCallback, useEffect, useState } from 'react';
import { microphoneProblems } from '../config/speech';
import { useMicrophone } from './useMicrophone';

/** Finds out before the clock starts whether speech can be recorded, when that `isNeeded`. */
export function useMicrophoneCheck(isNeeded) {
  const microphone = useMicrophone();
  const [problem, setProblem] = useState(null);
  const lookAgain = useCallback(() => {
    if (isNeeded) microphone.knownProblem().then(setProblem);
  }, [isNeeded, microphone]);
  useEffect(lookAgain, [lookAgain]);
  return {
    problem: microphoneProblems[problem],
    lookAgain,

    /** Asks for access. Resolves to true if that shows a problem that was not on screen yet. */
    async findsNewProblem() {
      if (!isNeeded || problem) return false;
      const found = await microphone.requestAccess();
      setProblem(found);
      return Boolean(found);
    },
  };
}
