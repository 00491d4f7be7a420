import { questionKindNames } from '../../data/questionKinds';
import { Block } from '../Block';
import { Row } from '../Row';
import { Text } from '../Text';

/** A question as its recruiter reads it. */
export function QuestionBlock({ question, number, badge, children }) {
  return (
    <Block role="group" aria-label={`Question ${number}`}>
      <Row spread wrap>
        <Text variant="label">{`${number} · ${questionKindNames[question.type]}`}</Text>
        {badge}
      </Row>
      <Text variant="value" selectable>
        {question.prompt}
      </Text>
      {children}
    </Block>
  );
}
