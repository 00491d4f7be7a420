import { randomUUID } from 'expo-crypto';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { RestoredNotice } from '../../components/RestoredNotice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useToast } from '../../context/ToastContext';
import { createFormDraft, createNewRecordDraft } from '../../domain/formDraft';
import { BLANK_JOB, jobSchema } from '../../domain/jobForm';
import { parseSalaryFields, formatSalaryFields } from '../../domain/salary';
import { useKeptForm } from '../../hooks/useKeptForm';
import { useSaveJob } from '../../hooks/useRecruiterJobs';
import { DraftPanel } from './DraftPanel';
import { JobFields, TitleField } from './JobFields';
import { ReplaceSheet } from './ReplaceSheet';
import { SaveButtons } from './SaveButtons';
import { UploadPanel } from './UploadPanel';
import { useFilling } from './useFilling';

const MODES = [
  { value: 'manual', label: 'Manual' },
  { value: 'upload', label: 'Upload JD' },
  { value: 'ai', label: 'AI Draft' },
];

const valuesFor = (job, lastCurrency) => ({
  ...BLANK_JOB,
  ...(job ? formatSalaryFields(job) : { id: randomUUID(), currency: lastCurrency ?? BLANK_JOB.currency }),
});

export function JobForm({ header, job, draft, lastCurrency, onSaved }) {
  const toast = useToast();
  const saving = useSaveJob();
  const { form, isRestored, startOver, saveAndDiscardDraft } = useKeptForm(
    draft,
    () => valuesFor(job, lastCurrency),
    {
      createDraft: job ? createFormDraft : createNewRecordDraft,
      validationSchema: jobSchema,
    },
  );
  const [mode, setMode] = useState(form.values.keyPoints ? 'ai' : 'manual');
  const filling = useFilling(form);
  const isPublished = Boolean(job) && job.status !== 'draft';

  // Only publishing sends a status, so that saving never reopens a job that was closed meanwhile.
  function save(values, isPublishing) {
    const fields = {
      ...parseSalaryFields(jobSchema.cast(values)),
      status: isPublishing ? 'open' : undefined,
    };
    saveAndDiscardDraft(saving, fields, (saved) => {
      toast(isPublishing ? 'Job published' : `${saved.status === 'draft' ? 'Draft' : 'Changes'} saved`);
      onSaved(saved);
    });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={header}
        footer={<SaveButtons isPublished={isPublished} saving={saving} onSave={save} />}
      >
        <Segments label="How to write the job" options={MODES} value={mode} onChange={setMode} />
        {isRestored && <RestoredNotice onDiscard={startOver} />}
        {mode === 'upload' && <UploadPanel filling={filling} />}
        <TitleField />
        {mode === 'ai' && <DraftPanel filling={filling} />}
        <JobFields />
      </Screen>
      {filling.question && <ReplaceSheet {...filling.question} />}
    </FormikProvider>
  );
}
