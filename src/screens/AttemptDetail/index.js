import { mdiDotsVertical } from '@mdi/js';
import { useState } from 'react';
import { IdentityReview } from '../../components/IdentityReview';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useAttemptResult } from '../../hooks/useAssessmentResults';
import { useGo } from '../../hooks/useGo';
import { useIdentityReview } from '../../hooks/useIdentityReview';
import { MarkedAnswer } from './MarkedAnswer';
import { AttemptMenu } from './AttemptMenu';
import { Repeats } from './Repeats';
import { Summary } from './Summary';

const Identity = ({ attemptId }) => <IdentityReview review={useIdentityReview(attemptId)} />;

export function AttemptDetail({ route }) {
  const { attemptId } = route.params;
  const go = useGo();
  const query = useAttemptResult(attemptId);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const menu = query.data && {
    icon: mdiDotsVertical,
    label: 'More actions',
    onPress: () => setMenuOpen(true),
  };
  return (
    <Screen key={attemptId} header={<TopBar title="Attempt" onBack={go.back} action={menu} />}>
      <Loaded query={query} noun="answers" onBack={go.back}>
        {(attempt) => (
          <>
            <Summary attempt={attempt} />
            {attempt.repeats.length > 0 && <Repeats repeats={attempt.repeats} />}
            {attempt.identity_check !== 'none' && <Identity attemptId={attemptId} />}
            <Section title={attempt.submitted_at ? 'Answers' : 'Saved so far'}>
              {attempt.items.map((item, index) => (
                <MarkedAnswer key={item.question.id} attempt={attempt} item={item} number={index + 1} />
              ))}
            </Section>
            <Text variant="caption" center>
              Scores inform you. You make the call.
            </Text>
            {isMenuOpen && <AttemptMenu attempt={attempt} onClose={() => setMenuOpen(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
