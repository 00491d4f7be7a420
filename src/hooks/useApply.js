import { useMutation } from '@tanstack/react-query';
import { useToast } from '../context/ToastContext';
import { useUploads } from '../context/UploadsContext';
import { applicationTo, findUpload } from '../domain/uploads';
import { applyToJob } from '../services/ownApplications';
import { useGo } from './useGo';
import { useProfile } from './useProfile';

/** ApplyFooter's props for `{ id, title, employerName, isOpen, applicationId }`, which may still be loading. */
export function useApply(job) {
  const go = useGo();
  const toast = useToast();
  const uploads = useUploads();
  const profile = useProfile().data;
  const recordIntro = () =>
    go.to('IntroRecorder', { jobId: job.id, title: job.title, employerName: job.employerName });
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => applyToJob(job.id),
    onSuccess: () => toast('Application sent'),
    onError: ({ code }) => code === 'intro_required' && recordIntro(),
  });
  if (!job) return {};

  function submitApplication() {
    if (findUpload(uploads.entries, { kind: 'intro' })) return uploads.add(applicationTo(job));
    return profile && !profile.intro_video_key ? recordIntro() : mutate();
  }

  const applicationId = job.applicationId ?? data?.id;
  if (applicationId || error?.code === 'already_applied') {
    const onView = () =>
      applicationId ? go.to('ApplicationTimeline', { applicationId }) : go.to('Applications');
    return { state: 'applied', onView };
  }
  const entry = findUpload(uploads.entries, applicationTo(job));
  if (entry) return { state: 'queued', error: entry.isRefused && entry.error, onRetry: uploads.retryRefused };
  if (!job.isOpen) return { state: 'closed' };
  return {
    state: 'open',
    busy: isPending,
    error: error?.code !== 'intro_required' && error,
    isResumeMissing: Boolean(profile) && !profile.resume_key,
    onApply: submitApplication,
    onAddResume: () => go.to('ProfileResume'),
  };
}
