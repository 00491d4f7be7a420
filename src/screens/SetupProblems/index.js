import { mdiCogOutline } from '@mdi/js';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Outcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function SetupProblems({ problems }) {
  return (
    <Screen header={<TopBar />}>
      <Outcome
        icon={mdiCogOutline}
        title="Foothold is not set up"
        message="Whoever runs this copy needs to correct these settings and build it again."
      />
      {problems.map((message) => (
        <ErrorNotice key={message} error={{ message }} />
      ))}
    </Screen>
  );
}
