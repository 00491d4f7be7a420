import { useMutation } from '@tanstack/react-query';
import { useUploads } from '../context/UploadsContext';
import { AppError } from '../domain/errors';
import { applicationTo } from '../domain/uploads';

function notKept() {
  throw new AppError('not_kept', 'The video could not be saved. Check that there is free space.');
}

/** `mutate(take)` queues a new intro video, and behind it the application to `job`, if one is given. */
export function useSaveIntro(job, onSaved) {
  const uploads = useUploads();
  return useMutation({
    async mutationFn(take) {
      await uploads.add({ kind: 'intro', recording: await uploads.keepTake(take).catch(notKept) });
      if (job) await uploads.add(applicationTo(job));
    },
    onSuccess: onSaved,
  });
}
