import { isAnalysisFailure } from '../../domain/engines';
import { AnalysisFailed } from '../AnalysisFailed';
import { ErrorNotice } from '../ErrorNotice';

/** Why an analysis gave no result: the engine failed, or the file or the connection did. */
export function AnalysisError({ error, onRetry }) {
  return isAnalysisFailure(error) ? (
    <AnalysisFailed cause={error.message} onRetry={onRetry} />
  ) : (
    <ErrorNotice error={error} onRetry={onRetry} />
  );
}
