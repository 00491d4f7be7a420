import {
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiCheckCircle,
  mdiCircleOutline,
  mdiClose,
  mdiPlus,
} from '@mdi/js';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Row';
import { QUESTION_LIMITS } from '../../domain/questionForm';

const ONE = { role: 'radio', on: mdiCheckCircle, off: mdiCircleOutline, hint: 'Tick the correct option.' };
const SEVERAL = {
  role: 'checkbox',
  on: mdiCheckboxMarked,
  off: mdiCheckboxBlankOutline,
  hint: 'Tick every correct option. Only an exact match scores.',
};

export function OptionFields({ form: { values, errors, submitCount, setFieldValue } }) {
  const { options, multiple } = values.editing;
  const marking = multiple ? SEVERAL : ONE;
  const setOptions = (next) => setFieldValue('editing.options', next);

  const markCorrect = (marked) =>
    setOptions(
      options.map((option) => {
        const isMarked = option === marked;
        return { ...option, isCorrect: multiple ? option.isCorrect !== isMarked : isMarked };
      }),
    );

  return (
    <>
      <Labelled label="Options" hint={marking.hint} error={submitCount > 0 && errors.editing?.options}>
        <ChipGroup
          label="How many options can be chosen"
          options={[
            { value: false, label: 'One answer' },
            { value: true, label: 'Several answers' },
          ]}
          value={multiple}
          onChange={(value) => setFieldValue('editing.multiple', value)}
        />
        {options.map((option, index) => (
          <Row key={index} gap="xs">
            <IconButton
              role={marking.role}
              aria-checked={option.isCorrect}
              label={`Option ${index + 1} is correct`}
              icon={option.isCorrect ? marking.on : marking.off}
              tone={option.isCorrect ? 'good' : 'muted'}
              onPress={() => markCorrect(option)}
            />
            <Field
              grow
              hideLabel
              label={`Option ${index + 1}`}
              placeholder={`Option ${index + 1}`}
              value={option.text}
              onChangeText={(text) => setFieldValue(`editing.options.${index}.text`, text)}
            />
            <IconButton
              icon={mdiClose}
              tone="muted"
              label={`Remove option ${index + 1}`}
              disabled={options.length <= QUESTION_LIMITS.minOptions}
              onPress={() => setOptions(options.filter((other) => other !== option))}
            />
          </Row>
        ))}
      </Labelled>
      {options.length < QUESTION_LIMITS.options && (
        <Row>
          <Chip
            label="Add an option"
            tone="info"
            icon={mdiPlus}
            onPress={() => setOptions([...options, { text: '', isCorrect: false }])}
          />
        </Row>
      )}
    </>
  );
}
