import { mdiAccountCheck, mdiCardAccountDetails, mdiDeleteClock, mdiShieldLock } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { Block } from '../../../components/Block';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Choice';
import { Icon } from '../../../components/Icon';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { LinkButton } from '../../../components/LinkButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';

const extractTerms = (employerName) => [
  [mdiCardAccountDetails, 'A photo ID and a selfie', 'Government ID, before the clock starts'],
  [mdiShieldLock, 'Software compares the faces', 'On our own server. No face template is kept'],
  [
    mdiAccountCheck,
    'A person decides',
    `${employerName} sees both photos. The result never stops your assessment`,
  ],
  [mdiDeleteClock, 'Then they are deleted', '7 days after that decision, and within 30 days at most'],
];

export function ConsentPage({ header, employerName, hasAgreed, onAgreeChange, onContinue, onDecline }) {
  const scrollRef = useRef(null);
  const [refusedTries, setRefusedTries] = useState(0);
  const continueIfAgreed = () => (hasAgreed ? onContinue() : setRefusedTries(refusedTries + 1));

  // On a small phone the box is out of sight.
  useEffect(() => {
    if (refusedTries) scrollRef.current.scrollToEnd();
  }, [refusedTries]);

  const footer = (
    <>
      {refusedTries > 0 && !hasAgreed && (
        <ErrorNotice error={{ message: 'Tick the box first, if you agree.' }} />
      )}
      <Button label="Open camera" onPress={continueIfAgreed} />
      <LinkButton label="Go on without the check" onPress={onDecline} />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <Text variant="title" center>
        Show that it is you
      </Text>
      <Block>
        {extractTerms(employerName).map(([icon, title, subtitle]) => (
          <ListRow key={title} leading={<Icon path={icon} tone="gold" />} title={title} subtitle={subtitle} />
        ))}
      </Block>
      <Choice
        role="checkbox"
        title="I agree to the face check"
        selected={hasAgreed}
        onPress={() => onAgreeChange(!hasAgreed)}
      />
      <Text variant="caption" center>
        You can say no and still take the assessment. The employer sees that you declined.
      </Text>
    </Screen>
  );
}
