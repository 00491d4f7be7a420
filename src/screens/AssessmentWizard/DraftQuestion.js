import { mdiArrowDown, mdiArrowUp, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { AnswerKey } from '../../components/AnswerKey';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { QuestionBlock } from '../../components/QuestionBlock';
import { Row } from '../../components/Row';
import { countOf } from '../../utils/words';

export function DraftQuestion({ question, number, isLast, onEdit, onMove, onRemove }) {
  const name = `question ${number}`;
  return (
    <QuestionBlock
      question={question}
      number={number}
      badge={<Badge label={countOf(question.points, 'point')} />}
    >
      <AnswerKey question={question} />
      <Row spread wrap>
        <Chip
          label="Edit"
          spokenLabel={`Edit ${name}`}
          icon={mdiPencilOutline}
          tone="gold"
          onPress={onEdit}
        />
        <Row gap="xs">
          <IconButton
            icon={mdiArrowUp}
            label={`Move ${name} up`}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon={mdiArrowDown}
            label={`Move ${name} down`}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton icon={mdiTrashCanOutline} tone="bad" label={`Remove ${name}`} onPress={onRemove} />
        </Row>
      </Row>
    </QuestionBlock>
  );
}
