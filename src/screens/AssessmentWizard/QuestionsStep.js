import {
  mdiCodeBraces,
  mdiCreation,
  mdiFormatListChecks,
  mdiInformationOutline,
  mdiMicrophone,
  mdiPlus,
  mdiText,
} from '@mdi/js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ActionList } from '../../components/ActionList';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { questionKindNames } from '../../data/questionKinds';
import { fieldsOf, QUESTION_LIMITS, QUESTION_TYPES } from '../../domain/questionForm';
import { GeneratedNote } from './GeneratedNote';
import { GenerateSheet } from './GenerateSheet';
import { QuestionEditor } from './QuestionEditor';
import { QuestionList } from './QuestionList';

const KINDS = {
  mcq: { icon: mdiFormatListChecks, subtitle: 'One or several correct options' },
  coding: { icon: mdiCodeBraces, subtitle: 'With starter code and test cases' },
  written: { icon: mdiText, subtitle: 'An answer in their own words' },
  spoken: { icon: mdiMicrophone, subtitle: 'A recording of up to 3 min' },
};

export function QuestionsStep({ form }) {
  const { values, errors, submitCount, setFieldValue, setValues } = form;
  const { questions, editing, generated } = values;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const room = QUESTION_LIMITS.count - questions.length;

  const kinds = QUESTION_TYPES.map((type) => ({
    ...KINDS[type],
    title: questionKindNames[type],
    onPress: () => form.resetForm({ values: { ...values, editing: fieldsOf({ id: randomUUID(), type }) } }),
  }));

  function addGenerated({ questions: added, engine, notice }, skills) {
    closeSheet();
    setValues({
      ...values,
      skills,
      questions: [...questions, ...added],
      generated: { count: added.length, engine, notice },
    });
  }

  return (
    <>
      {values.savedExpiresAt ? (
        <Notice
          tinted
          tone="info"
          icon={mdiInformationOutline}
          title="Whoever has started keeps their questions"
          message="Changing only which option is correct rescores them."
        />
      ) : null}
      {submitCount > 0 && errors.questions ? <ErrorNotice error={{ message: errors.questions }} /> : null}
      {room > 0 ? (
        <Row wrap>
          {questions.length > 0 && (
            <Button
              grow
              compact
              kind="quiet"
              icon={mdiPlus}
              label="Write"
              spokenLabel="Write a question"
              onPress={() => setSheet('kind')}
            />
          )}
          <Button
            grow
            compact
            kind="second"
            icon={mdiCreation}
            label={questions.length ? 'Generate' : 'Generate with AI'}
            spokenLabel="Generate with AI"
            onPress={() => setSheet('generate')}
          />
        </Row>
      ) : (
        <Text
          variant="caption"
          center
        >{`An assessment holds up to ${QUESTION_LIMITS.count} questions.`}</Text>
      )}
      {generated && <GeneratedNote {...generated} onDismiss={() => setFieldValue('generated', null)} />}
      {questions.length > 0 ? (
        <QuestionList questions={questions} setFieldValue={setFieldValue} />
      ) : (
        <Section title="Or write your own">
          <ActionList actions={kinds} />
        </Section>
      )}
      {sheet === 'kind' && (
        <Sheet title="Write a question" onClose={closeSheet}>
          <ActionList actions={kinds} onChosen={closeSheet} />
        </Sheet>
      )}
      {sheet === 'generate' && (
        <GenerateSheet assessment={values} room={room} onGenerated={addGenerated} onClose={closeSheet} />
      )}
      {editing && <QuestionEditor form={form} />}
    </>
  );
}
