import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormField } from '../../components/FormField';
import { PresetField } from '../../components/PresetField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { questionKindNames } from '../../data/questionKinds';
import { isSame } from '../../domain/formDraft';
import { fieldsOf } from '../../domain/questionForm';
import { CodingFields } from './CodingFields';
import { OptionFields } from './OptionFields';

export function QuestionEditor({ form }) {
  const { values, errors, submitCount } = form;
  const { editing } = values;
  const { id, type } = editing;
  const [isDiscarding, setDiscarding] = useState(false);
  const saved = values.questions.find((question) => question.id === id);

  const discard = () => form.resetForm({ values: { ...values, editing: null } });
  const close = () => (isSame(editing, fieldsOf(saved ?? { id, type })) ? discard() : setDiscarding(true));

  // Replaces the editor's sheet: on iOS, unmounting two nested Modals at once leaves the outer one presented.
  if (isDiscarding) {
    return (
      <ConfirmSheet
        title={saved ? 'Discard your changes?' : 'Discard this question?'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discard}
        onClose={() => setDiscarding(false)}
      />
    );
  }

  const footer = (
    <>
      {submitCount > 0 && errors.editing ? (
        <Text variant="caption" tone="bad" center>
          Check the fields marked above.
        </Text>
      ) : null}
      <Button label={saved ? 'Save question' : 'Add question'} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet title={`${questionKindNames[type]} question`} onClose={close} footer={footer}>
      <FormField name="editing.prompt" label="Question" multiline />
      {type === 'mcq' && <OptionFields form={form} />}
      {type === 'coding' && <CodingFields form={form} />}
      {type !== 'mcq' && (
        <FormField
          name="editing.keyPoints"
          label="Key points"
          placeholder="One on each line"
          hint="What a good answer covers. Only you see these, and they guide the suggested score."
          multiline
        />
      )}
      <PresetField name="editing.points" label="Points" inputMode="numeric" presets={[1, 2, 5, 10, 20]} />
    </Sheet>
  );
}
