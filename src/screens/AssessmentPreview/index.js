import { Empty } from '../../components/Empty';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { draftNameFor, previewOf } from '../../domain/assessmentDraft';
import { useAssessment } from '../../hooks/useAssessments';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useGo } from '../../hooks/useGo';
import { Rehearsal } from './Rehearsal';

/** A saved assessment; or, with `from: 'wizard'` and the wizard's own params, its draft. */
export function AssessmentPreview({ route }) {
  const { from, ...params } = route.params ?? {};
  const go = useGo();
  const source = useAssessment(params.assessmentId ?? params.copyOf);
  const { stored } = useFormDraft(draftNameFor(params));
  const isLoaded = stored !== undefined && (!source.isEnabled || source.data);
  const preview = isLoaded && previewOf(source.data, from === 'wizard' ? stored : null);

  if (preview) return <Rehearsal {...preview} onLeave={go.back} />;
  return (
    <Screen header={<TopBar title="Preview" onClose={go.back} />}>
      {isLoaded ? (
        <Empty
          message="There is nothing to preview yet."
          action={{ label: 'Open the wizard', onPress: () => go.replace('AssessmentWizard', params) }}
        />
      ) : (
        <ReadStatus query={source} onBack={go.back} />
      )}
    </Screen>
  );
}
