import { useState } from 'react';
import { planFill } from '../../domain/jobFill';
import { useJobDraft, useJobUpload } from '../../hooks/useJobWriting';

/** Fills the form from an upload or a draft. `question` is set while that waits for leave to replace typed text. */
export function useFilling({ values, setValues }) {
  const [asked, setAsked] = useState(null);

  function take({ fields, ...origin }, choice) {
    const plan = planFill(values, fields, values.filled?.fill);
    if (!choice && plan.typedOver.length)
      return setAsked({ result: { fields, ...origin }, parts: plan.typedOver });
    const chosen = plan[choice ?? 'replacing'];
    const filled = { ...origin, fill: plan.fill, count: chosen.count };
    setValues({ ...chosen.values, source: origin.source, filled });
    setAsked(null);
  }

  return {
    upload: useJobUpload((result) => take({ ...result, source: 'upload' })),
    // The title is the recruiter's own, so a draft leaves it alone.
    drafting: useJobDraft(({ fields, engine, notice }) =>
      take({ fields: { ...fields, title: values.title }, engine, notice, source: 'ai' }),
    ),
    filled: values.filled,
    question: asked && {
      parts: asked.parts,
      onReplace: () => take(asked.result, 'replacing'),
      onKeep: () => take(asked.result, 'keeping'),
    },
  };
}
