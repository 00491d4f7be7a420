import { mdiInformationOutline } from '@mdi/js';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { DateTimeField } from '../../components/DateTimeField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { RestoredNotice } from '../../components/RestoredNotice';
import { Sheet } from '../../components/Sheet';
import { defaultDueDate, interviewRequestSchema } from '../../domain/interviewRequestForm';
import { useKeptForm } from '../../hooks/useKeptForm';
import { isOpenInterview, isSubmitted } from './progress';
import { QuestionFields } from './QuestionFields';

/** `draft` keeps edited questions when the sheet is closed. `onConfirm` resolves to whether they were sent. */
export function InterviewRequestSheet({ applicant, draft, saving, onConfirm, onClose }) {
  const open = applicant.interviews.find(isOpenInterview);
  const isStarted = open?.status === 'inProgress';
  const isOptional = !open && applicant.interviews.some(isSubmitted);
  const [isAsking, setAsking] = useState(!isOptional);
  const usualQuestions = open?.questions ?? applicant.interview_questions;

  const { form, isRestored, startOver } = useKeptForm(
    isStarted ? { ...draft, stored: null } : draft,
    () => ({ questions: usualQuestions, dueAt: defaultDueDate() }),
    {
      validationSchema: interviewRequestSchema,
      async onSubmit(interview) {
        if (await onConfirm(interview)) draft.discard();
      },
    },
  );

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label="Move to Interviewing"
        busy={saving.isPending}
        onPress={isAsking ? form.submitForm : () => onConfirm(undefined)}
      />
    </>
  );
  return (
    <Sheet title="Video interview" busy={saving.isPending} onClose={onClose} footer={footer}>
      {isOptional && (
        <Choice
          role="checkbox"
          title="Ask for another interview"
          subtitle="They have already recorded one, which you keep either way"
          selected={isAsking}
          onPress={() => setAsking(!isAsking)}
        />
      )}
      {open && (
        <Notice
          tinted
          tone="info"
          icon={mdiInformationOutline}
          title="Their earlier request is still open"
          message={isStarted ? 'They have started, so only the due date can change.' : 'This updates it.'}
        />
      )}
      {isAsking && (
        <FormikProvider value={form}>
          {isRestored && <RestoredNotice onDiscard={startOver} />}
          <DateTimeField
            label="Due"
            value={form.values.dueAt}
            earliest={new Date()}
            error={form.errors.dueAt}
            onChange={(dueAt) => form.setFieldValue('dueAt', dueAt)}
          />
          {!isStarted && <QuestionFields />}
        </FormikProvider>
      )}
    </Sheet>
  );
}
