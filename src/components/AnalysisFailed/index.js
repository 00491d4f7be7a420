import { ANALYSIS_UNAVAILABLE } from '../../domain/engines';
import { ErrorNotice } from '../ErrorNotice';

export function AnalysisFailed({ cause, onRetry, busy }) {
  return (
    <ErrorNotice error={{ message: ANALYSIS_UNAVAILABLE }} message={cause} onRetry={onRetry} busy={busy} />
  );
}
