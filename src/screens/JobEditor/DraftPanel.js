import { mdiCheckCircle, mdiCreation } from '@mdi/js';
import { useFormikContext, yupToFormErrors } from 'formik';
import { useState } from 'react';
import { AnalysisError } from '../../components/AnalysisError';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Working } from '../../components/Working';
import { jobDraftSchema } from '../../domain/jobDraft';
import { Filled } from './Filled';

export function DraftPanel({ filling: { drafting, filled } }) {
  const { values, setFieldTouched } = useFormikContext();
  const { title, keyPoints } = values;
  const [refused, setRefused] = useState({});
  const isDrafted = filled?.source === 'ai';

  async function writeDraft() {
    try {
      drafting.mutate(await jobDraftSchema.validate({ title, keyPoints }, { abortEarly: false }));
    } catch (refusal) {
      setFieldTouched('title');
      setRefused({ keyPoints, problem: yupToFormErrors(refusal).keyPoints });
    }
  }

  return (
    <>
      <FormField
        multiline
        name="keyPoints"
        label="Key points"
        placeholder={'Lead a team of six\nZendesk and coaching\nBerlin, €52k–58k'}
        hint="One a line: duties, skills, place and pay."
        error={refused.keyPoints === keyPoints ? refused.problem : undefined}
      />
      {drafting.isPending ? (
        <Working step="Writing the draft" />
      ) : (
        <>
          <Button
            compact
            kind={isDrafted ? 'quiet' : 'second'}
            label={isDrafted ? 'Write it again' : 'Write the draft'}
            icon={mdiCreation}
            onPress={writeDraft}
          />
          <AnalysisError error={drafting.error} onRetry={writeDraft} />
          {isDrafted && <Filled icon={mdiCheckCircle} title="Draft ready" verb="Written" filled={filled} />}
        </>
      )}
    </>
  );
}
