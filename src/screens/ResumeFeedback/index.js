import { useEffect } from 'react';
import { AnalysisError } from '../../components/AnalysisError';
import { Button } from '../../components/Button';
import { Empty } from '../../components/Empty';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Loaded } from '../../components/Loaded';
import { ReplaceResumeSheet } from '../../components/ReplaceResumeSheet';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { Working } from '../../components/Working';
import { useGo } from '../../hooks/useGo';
import { useProfile, useResumeFeedback, useResumeUpload } from '../../hooks/useProfile';
import { FeedbackIntro } from './FeedbackIntro';
import { FeedbackResult } from './FeedbackResult';

export function ResumeFeedback({ route, navigation }) {
  const go = useGo();
  const query = useProfile();
  const { mutate, isPending, error } = useResumeFeedback();
  const askForFeedback = () => mutate();
  const resume = useResumeUpload(askForFeedback);

  const startsAtOnce = Boolean(route.params?.start);
  useEffect(() => {
    if (!startsAtOnce) return;
    // Taken out of the address, so that a reload does not ask again.
    navigation.setParams({ start: undefined });
    mutate();
  }, [startsAtOnce, navigation, mutate]);

  const step = (isPending && 'Reading your resume') || (resume.isPending && 'Uploading your resume');
  const uploadError = <ErrorNotice error={resume.error} onRetry={resume.retry} />;

  const contentFor = (profile) =>
    profile.resume_key ? (
      <>
        <AnalysisError error={error} onRetry={error?.isRetryable ? askForFeedback : undefined} />
        {profile.resume_feedback ? (
          <FeedbackResult profile={profile} />
        ) : (
          <FeedbackIntro fileName={profile.resume_name} onStart={error ? undefined : askForFeedback} />
        )}
        {uploadError}
        <Button label="Upload a new version" kind="quiet" onPress={resume.upload} />
      </>
    ) : (
      <>
        {uploadError}
        <Empty
          message="Upload your resume, as a PDF or DOCX up to 5 MB, to see how it reads."
          action={{ label: 'Upload resume', onPress: resume.upload }}
        />
      </>
    );

  return (
    <Screen header={<TopBar title="Resume" onBack={go.back} />}>
      {step ? <Working step={step} /> : <Loaded query={query}>{contentFor}</Loaded>}
      {resume.replacePrompt && <ReplaceResumeSheet {...resume.replacePrompt} />}
    </Screen>
  );
}
