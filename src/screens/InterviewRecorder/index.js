import { mdiCheckBold, mdiVideoOff } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Outcome } from '../../components/Outcome';
import { ReadStatus } from '../../components/ReadStatus';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { wasLate } from '../../domain/invitations';
import { useGo } from '../../hooks/useGo';
import { useInterview } from '../../hooks/useInterview';
import { Briefing } from './Briefing';
import { Question } from './Question';
import { Summary } from './Summary';

const WITHDRAWN = {
  icon: mdiVideoOff,
  title: 'Interview closed',
  message: 'This interview is no longer open, so there is nothing to record.',
};

function submittedOutcome(interview) {
  const lateness = wasLate(interview) ? ' It came after the due date, so it is marked late.' : '';
  return {
    icon: mdiCheckBold,
    title: 'Interview submitted',
    message: `Your answers have reached ${interview.employerName}.${lateness}`,
  };
}

export function InterviewRecorder({ route }) {
  const go = useGo();
  const { query, interview, isWithdrawn } = useInterview(route.params.requestId);
  const [hasBegun, setBegun] = useState(false);
  const header = <TopBar title="Interview" onClose={go.back} />;
  const doneButton = <Button label="Done" onPress={go.back} />;

  if (isWithdrawn || interview?.state === 'submitted') {
    return (
      <Screen header={header} footer={doneButton}>
        <Outcome {...(isWithdrawn ? WITHDRAWN : submittedOutcome(interview))} />
      </Screen>
    );
  }
  if (!interview) {
    return (
      <Screen header={header}>
        <ReadStatus query={query} onBack={go.back} />
      </Screen>
    );
  }
  const question = interview.questions.find(({ isDone }) => !isDone);
  if (!question) return <Summary header={header} interview={interview} doneButton={doneButton} />;
  const page = { header, interview, question };
  return hasBegun ? (
    <Question key={question.index} {...page} />
  ) : (
    <Briefing {...page} onBegin={() => setBegun(true)} />
  );
}
