import { ChipGroup } from '../../components/ChipGroup';
import { Choice } from '../../components/Choice';
import { Column } from '../../components/Column';
import { DateTimeField } from '../../components/DateTimeField';
import { Disc } from '../../components/Disc';
import { LINK_MODES } from '../../data/linkModes';
import { closingAfter } from '../../domain/assessmentDraft';

const DAYS_OPEN = { '3 days': 3, '1 week': 7, '2 weeks': 14, '1 month': 30 };

export function DeliveryStep({ form: { values, errors, setFieldValue } }) {
  const setClosingTime = (moment) => setFieldValue('expiresAt', moment);
  return (
    <>
      <Column role="radiogroup" aria-label="Who can take it">
        {Object.entries(LINK_MODES).map(([mode, { label, detail, icon }]) => (
          <Choice
            key={mode}
            leading={<Disc icon={icon} />}
            title={label}
            subtitle={detail}
            selected={values.mode === mode}
            onPress={() => setFieldValue('mode', mode)}
          />
        ))}
      </Column>
      <Column gap="xs">
        <DateTimeField
          label="Closes"
          value={values.expiresAt}
          earliest={new Date()}
          error={errors.expiresAt}
          onChange={setClosingTime}
        />
        <ChipGroup
          label="Stays open for"
          options={Object.entries(DAYS_OPEN).map(([label, days]) => ({ label, value: closingAfter(days) }))}
          value={new Date(values.expiresAt).toISOString()}
          onChange={setClosingTime}
        />
      </Column>
    </>
  );
}
