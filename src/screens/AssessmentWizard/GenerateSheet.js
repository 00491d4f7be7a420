import { mdiAlertOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/FormField';
import { FormSheet } from '../../components/FormSheet';
import { Labelled } from '../../components/Labelled';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SkillsInput } from '../../components/SkillsInput';
import { questionKindNames } from '../../data/questionKinds';
import { generatingForm } from '../../domain/assessmentForm';
import { QUESTION_TYPES } from '../../domain/questionForm';
import { useGenerateQuestions } from '../../hooks/useAssessments';
import { textSize } from '../../styles/lettering';

const usualCounts = (room) => ({
  mcq: String(Math.min(room, 5)),
  coding: '0',
  written: room > 5 ? '1' : '0',
  spoken: '0',
});

export function GenerateSheet({ assessment, room, onGenerated, onClose }) {
  const generating = useGenerateQuestions();

  function generate({ skills, counts }) {
    const exclude = assessment.questions.map(({ prompt }) => prompt);
    generating.mutate(
      { roleTitle: assessment.roleTitle, skills, counts, exclude },
      { onSuccess: (result) => result.questions.length && onGenerated(result, skills) },
    );
  }

  return (
    <FormSheet
      title="Generate questions"
      schema={generatingForm(room)}
      initialValues={{ skills: assessment.skills, counts: usualCounts(room) }}
      submitLabel="Generate"
      saving={generating}
      onSubmit={generate}
      onClose={onClose}
    >
      {({ values, errors, submitCount, setFieldValue }) => (
        <>
          {generating.data && (
            <Notice
              tinted
              icon={mdiAlertOutline}
              title="No questions found"
              message={generating.data.notice}
            />
          )}
          <SkillsInput
            label="Skills to test"
            hint={`With none, questions follow the role: ${assessment.roleTitle}.`}
            value={values.skills}
            onChange={(skills) => setFieldValue('skills', skills)}
          />
          <Labelled error={submitCount > 0 && typeof errors.counts === 'string' && errors.counts}>
            <Row wrap style={styles.counts}>
              {QUESTION_TYPES.map((type) => (
                <View key={type} style={styles.count}>
                  <FormField
                    name={`counts.${type}`}
                    label={questionKindNames[type]}
                    inputMode="numeric"
                    selectTextOnFocus
                  />
                </View>
              ))}
            </Row>
          </Labelled>
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  counts: { alignItems: 'flex-start' },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: textSize(150) },
});
