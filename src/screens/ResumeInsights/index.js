import { mdiTrashCanOutline, mdiUpload } from '@mdi/js';
import { useState } from 'react';
import { AnalysisError } from '../../components/AnalysisError';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Working } from '../../components/Working';
import { useGo } from '../../hooks/useGo';
import { useResumeInsights } from '../../hooks/useResumeInsights';
import { InsightsIntro } from './InsightsIntro';
import { InsightsResult } from './InsightsResult';

export function ResumeInsights() {
  const go = useGo();
  const { insights, upload, retry, clear, isPending, error } = useResumeInsights();
  const [isClearing, setClearing] = useState(false);

  function clearInsights() {
    clear();
    setClearing(false);
  }

  const action =
    insights && !isPending
      ? { icon: mdiTrashCanOutline, label: 'Clear these insights', onPress: () => setClearing(true) }
      : undefined;
  const footer = !isPending && (
    <>
      <AnalysisError error={error} onRetry={retry} />
      <Button
        label={insights ? 'Upload another' : 'Upload a resume'}
        kind={insights ? 'quiet' : 'main'}
        icon={mdiUpload}
        onPress={upload}
      />
    </>
  );
  return (
    <Screen header={<TopBar title="Resume Insights" onBack={go.back} action={action} />} footer={footer}>
      {isPending && <Working step="Reading the resume" />}
      {!isPending && insights === null && <InsightsIntro />}
      {!isPending && insights ? <InsightsResult insights={insights} /> : null}
      {isClearing && (
        <ConfirmSheet
          title="Clear these insights?"
          message="To see them again, upload the same resume."
          confirmLabel="Clear"
          onConfirm={clearInsights}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}
