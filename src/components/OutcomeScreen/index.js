import { ErrorNotice } from '../ErrorNotice';
import { Outcome } from '../Outcome';
import { Screen } from '../Screen';
import { TopBar } from '../TopBar';

/** A whole screen with one thing to say. `children` are its buttons, and `error` is why one of them failed. */
export function OutcomeScreen({ onBack, error, children, ...outcome }) {
  const footer = (
    <>
      <ErrorNotice error={error} />
      {children}
    </>
  );
  return (
    <Screen header={<TopBar onBack={onBack} />} footer={footer}>
      <Outcome {...outcome} />
    </Screen>
  );
}
