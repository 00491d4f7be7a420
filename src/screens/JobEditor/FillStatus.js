import { AnalysisFailed } from '../../components/AnalysisFailed';
import { Block } from '../../components/Block';
import { EngineNote } from '../../components/EngineNote';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { isAnalysisFailure } from '../../domain/engines';
import { countOf } from '../../utils/words';

export function FillFailure({ error, onRetry }) {
  if (isAnalysisFailure(error)) return <AnalysisFailed cause={error.message} onRetry={onRetry} />;
  return <ErrorNotice error={error} onRetry={onRetry} />;
}

export function Filled({ icon, title, verb, filled, children }) {
  return (
    <Block role="status">
      <ListRow
        leading={<Icon path={icon} tone="good" size={28} />}
        title={title}
        subtitle={`${countOf(filled.count, 'field')} filled. Check ${filled.count === 1 ? 'it' : 'them'} below.`}
        action={children}
      />
      <EngineNote engine={filled.engine} verb={verb} />
    </Block>
  );
}
