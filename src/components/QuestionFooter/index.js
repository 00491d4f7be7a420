import { mdiArrowLeft, mdiFlag, mdiFlagOutline, mdiStop } from '@mdi/js';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../Row';

/** Back, flag and Next; or, while `speech` is recording, the one button that stops it. */
export function QuestionFooter({ speech, onBack, isFlagged, onFlag, nextLabel = 'Next', onNext }) {
  if (speech?.isRecording) return <Button label="Stop and save" icon={mdiStop} onPress={speech.stop} />;
  return (
    <Row wrap>
      <IconButton filled icon={mdiArrowLeft} label="Previous question" disabled={!onBack} onPress={onBack} />
      <IconButton
        filled
        icon={isFlagged ? mdiFlag : mdiFlagOutline}
        tone={isFlagged ? 'gold' : 'text'}
        label={isFlagged ? 'Remove the flag' : 'Flag this question'}
        controlKey="flag"
        onPress={onFlag}
      />
      <Button grow label={nextLabel} onPress={onNext} />
    </Row>
  );
}
