import { mdiCheck } from '@mdi/js';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ListBlock } from '../../components/ListBlock';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WaitingUploads } from '../../components/WaitingUploads';
import { useUploads } from '../../context/UploadsContext';
import { getUploadBadge } from '../../data/uploadBadges';

function badgeFor({ upload, hasArrived }) {
  if (upload) return getUploadBadge(upload);
  return hasArrived ? { label: 'Uploaded', tone: 'good', icon: mdiCheck } : { label: 'No answer' };
}

export function Summary({ header, interview, doneButton }) {
  const uploads = useUploads();
  const { id, isSubmitting, employerName, questions, submit } = interview;
  return (
    <Screen
      header={header}
      footer={isSubmitting ? doneButton : <Button label="Submit interview" onPress={submit} />}
    >
      <Text variant="title" center>
        {isSubmitting ? 'On its way' : 'Ready to submit'}
      </Text>
      <Text tone="muted" center>
        {isSubmitting
          ? 'It counts as submitted once every answer has arrived. You can leave this screen, but keep Foothold open.'
          : `That was the last question. Submit to tell ${employerName} that you have finished.`}
      </Text>
      {isSubmitting || questions.some(({ upload }) => upload?.isRefused) ? (
        <WaitingUploads uploads={uploads} only={({ requestId }) => requestId === id} />
      ) : (
        <ListBlock>
          {questions.map((question) => (
            <Column key={question.index} gap="xs">
              <Row spread wrap>
                <Text variant="label">{`Answer ${question.index + 1}`}</Text>
                <Badge {...badgeFor(question)} />
              </Row>
              <Text variant="value">{question.prompt}</Text>
            </Column>
          ))}
        </ListBlock>
      )}
    </Screen>
  );
}
