import { chosenOptions } from '../../domain/answerScores';
import { Choice } from '../Choice';
import { Column } from '../Column';
import { Disc } from '../Disc';

const letterFor = (index) => String.fromCharCode('A'.charCodeAt(0) + index);

/** `value` lists the chosen options' indexes in rising order: '0,2'. */
export function ChoiceAnswer({ question: { prompt, options, multiple }, value, onChange, locked }) {
  const chosen = chosenOptions(value);
  const toggled = (index) => [...options.keys()].filter((each) => chosen.includes(each) !== (each === index));
  return (
    <Column role={multiple ? 'group' : 'radiogroup'} aria-label={prompt}>
      {options.map((option, index) => (
        <Choice
          key={index}
          role={multiple ? 'checkbox' : 'radio'}
          leading={<Disc text={letterFor(index)} size={36} />}
          title={option}
          selected={chosen.includes(index)}
          disabled={locked}
          onPress={() => onChange(String(multiple ? toggled(index) : index))}
        />
      ))}
    </Column>
  );
}
