import { AppliedJob } from '../../components/AppliedJob';
import { Block } from '../../components/Block';
import { Row } from '../../components/Row';
import { Rule } from '../../components/Rule';
import { StageBadge } from '../../components/StageBadge';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { FORWARD_STAGES } from '../../domain/stages';
import { useGo } from '../../hooks/useGo';

const MEANINGS = {
  Pending: 'Your application has arrived, and is waiting to be reviewed.',
  Reviewed: 'A recruiter has reviewed your application.',
  Interviewing: 'They would like to hear more from you.',
  Assessment: 'They would like to see your skills at work.',
  Hired: 'Congratulations, the job is yours.',
  Rejected: 'They are not taking this application further.',
};

export function Standing({ application }) {
  const go = useGo();
  const { stage, jobId } = application;
  const step = FORWARD_STAGES.indexOf(stage) + 1;
  return (
    <Block>
      <AppliedJob application={application} onPress={() => go.to('JobDetail', { jobId })} />
      <Rule />
      <Row>
        <StageBadge stage={stage} />
      </Row>
      <Text>
        {jobId ? MEANINGS[stage] : 'The employer has left Foothold, so this will not change again.'}
      </Text>
      {step > 0 && <StepBar noun="Stage" step={step} of={FORWARD_STAGES.length} />}
    </Block>
  );
}
