import { mdiCellphoneLink, mdiContentCopy, mdiExitToApp, mdiShareVariant } from '@mdi/js';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { settings } from '../../config/settings';
import { waitingCountOf } from '../../domain/attemptProgress';
import { guestLinkFor } from '../../domain/guestLink';
import { useAttempt } from '../../hooks/useRunningAttempt';
import { useShare } from '../../hooks/useShare';
import { countOf } from '../../utils/words';
import { Banner } from './Banner';
import { QuestionList } from './QuestionList';

const HAND_OVER = 'Continue on another device';

function HandOverSheet({ run, privateToken, onClose }) {
  const { copy, share } = useShare();
  const waiting = useAttempt(run, waitingCountOf);
  const link = guestLinkFor(settings.webOrigin, privateToken);
  const footer = (
    <>
      <Button
        label="Copy link"
        icon={mdiContentCopy}
        onPress={() => copy(link, 'Link copied').then(onClose)}
      />
      <Button label="Share" kind="quiet" icon={mdiShareVariant} onPress={() => share(link).then(onClose)} />
    </>
  );
  return (
    <Sheet title={HAND_OVER} onClose={onClose} footer={footer}>
      {waiting > 0 && (
        <Banner
          lead={`${countOf(waiting, 'answer is', 'answers are')} only on this phone.`}
          advice="Wait for “Saved” before you move."
        />
      )}
      <Text>
        Open this link there. The clock goes on meanwhile. Keep it to yourself: anyone who has it can see and
        change your answers.
      </Text>
      <Block>
        <Text variant="code" selectable>
          {link}
        </Text>
      </Block>
    </Sheet>
  );
}

export function OverviewSheet({ run, privateToken, onChoose, onReview, onLeave, onClose }) {
  const [isHandingOver, setHandingOver] = useState(false);
  if (isHandingOver) return <HandOverSheet run={run} privateToken={privateToken} onClose={onClose} />;
  return (
    <Sheet
      title="All questions"
      onClose={onClose}
      footer={<Button label="Review and submit" onPress={onReview} />}
    >
      <QuestionList run={run} onChoose={onChoose} />
      <ActionList
        actions={[
          { icon: mdiCellphoneLink, title: HAND_OVER, onPress: () => setHandingOver(true) },
          { icon: mdiExitToApp, title: 'Leave for now', onPress: onLeave },
        ]}
      />
    </Sheet>
  );
}
