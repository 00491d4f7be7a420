import { mdiAlert } from '@mdi/js';
import { isPast } from 'date-fns/isPast';
import { randomUUID } from 'expo-crypto';
import { FormikProvider } from 'formik';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormChips } from '../../components/FormChips';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { RestoredNotice } from '../../components/RestoredNotice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { createFormDraft, createNewRecordDraft } from '../../domain/formDraft';
import { blankSlot, durationField, slotSchema } from '../../domain/slotForm';
import { formatSlotHours } from '../../domain/slots';
import { useClashes, useSaveSlot } from '../../hooks/useCalendar';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useKeptForm } from '../../hooks/useKeptForm';
import { countOf } from '../../utils/words';
import { ApplicantPicker } from './ApplicantPicker';

const TYPES = [
  { value: 'live', label: 'Live' },
  { value: 'recorded', label: 'Recorded' },
];
const USUAL_DURATIONS = ['15', '30', '45', '60'].map((value) => ({ value, label: `${value} min` }));
const CLASHES_NAMED = 2;

const describeClash = (slot) => `${slot.candidateName}, ${formatSlotHours(slot)}`;

/** Reschedules `slot`, or schedules a new one: with `applicant` and at `when`, where those are known. */
export function SlotForm(props) {
  const { slot, applicant, when } = props;
  const name = `slot/${slot?.id ?? [applicant?.applicationId, when.day, when.hour].join()}`;
  const draft = useFormDraft(name);
  return draft.stored === undefined ? null : <LoadedForm key={name} draft={draft} {...props} />;
}

function LoadedForm({ draft, slot, applicant, when, onSaved, onBack }) {
  const saving = useSaveSlot();
  const makeValues = () =>
    slot
      ? { ...slot, durationMin: String(slot.durationMin) }
      : { id: randomUUID(), ...blankSlot(when), ...applicant };
  const { form, isRestored, startOver, saveAndDiscardDraft } = useKeptForm(draft, makeValues, {
    createDraft: slot ? createFormDraft : createNewRecordDraft,
    cachedRecord: slot,
    validationSchema: slotSchema,
    onSubmit: save,
  });
  const { id, type, startsAt, durationMin } = form.values;
  const minutes = durationField.isValidSync(durationMin) ? durationField.cast(durationMin) : null;
  const clashes = useClashes({ id, startsAt, durationMin: minutes });
  useHardwareBack(onBack);

  // The server refuses a clash that the recruiter has not been shown.
  function save(values) {
    saveAndDiscardDraft(saving, { ...slotSchema.cast(values), despiteClash: clashes.length > 0 }, onSaved);
  }

  const footer = (
    <>
      {clashes.length > 0 && (
        <Notice
          tinted
          icon={mdiAlert}
          title={`Clashes with ${countOf(clashes.length, 'interview')}`}
          message={clashes.slice(0, CLASHES_NAMED).map(describeClash).join('\n')}
        />
      )}
      <ErrorNotice error={saving.error?.code !== 'clash' && saving.error} />
      <Button
        label={`${slot ? 'Save' : 'Schedule'} ${clashes.length ? 'anyway' : 'interview'}`}
        busy={saving.isPending}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen
        header={<TopBar title={slot ? 'Edit interview' : 'New interview'} onBack={onBack} />}
        footer={footer}
      >
        {isRestored && <RestoredNotice onDiscard={startOver} />}
        <ApplicantPicker isFixed={Boolean(slot ?? applicant)} />
        <FormChips name="type" label="Type" options={TYPES} />
        {type === 'live' && <FormField name="place" label="Place or meeting link" kind="verbatim" />}
        <DateTimeField
          label="Starts"
          value={startsAt}
          hint={isPast(startsAt) ? 'This time has already passed.' : undefined}
          onChange={(moment) => form.setFieldValue('startsAt', moment)}
        />
        <FormField name="durationMin" label="Duration in minutes" inputMode="numeric" maxLength={12} />
        <FormChips hideLabel name="durationMin" label="Usual durations" options={USUAL_DURATIONS} />
        <FormField multiline name="notes" label="Notes" hint="Only you can see these." />
      </Screen>
    </FormikProvider>
  );
}
