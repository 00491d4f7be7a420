import { mdiAlertCircle, mdiCloudCheck, mdiCloudOffOutline, mdiCloudUpload, mdiMicrophone } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { RunnerHeader } from '../../components/RunnerHeader';
import { useToast } from '../../context/ToastContext';
import { savingStatusOf } from '../../domain/attemptProgress';
import { timeLeftInWords, warningBetween } from '../../domain/timeLeft';
import { useAttempt, useSecondsLeft } from '../../hooks/useRunningAttempt';

const BADGES = {
  saved: { label: 'Saved', tone: 'good', icon: mdiCloudCheck },
  saving: { label: 'Saving…', tone: 'good', icon: mdiCloudUpload },
  uploading: { label: 'Uploading…', tone: 'info', icon: mdiCloudUpload },
  onDevice: { label: 'Saved on this phone', tone: 'gold', icon: mdiCloudOffOutline },
  recording: { label: 'Recording…', tone: 'gold', icon: mdiMicrophone },
  unsaved: { label: 'Not saved yet', tone: 'bad', icon: mdiAlertCircle },
};

function useClockNews(secondsLeft, deadline) {
  const toast = useToast();
  const before = useRef({ secondsLeft, deadline });
  useEffect(() => {
    const wasExtended = Date.parse(deadline) > Date.parse(before.current.deadline);
    const news = wasExtended
      ? 'You were given more time'
      : warningBetween(before.current.secondsLeft, secondsLeft);
    if (news) toast(news);
    before.current = { secondsLeft, deadline };
  }, [secondsLeft, deadline, toast]);
}

/** The only part of the runner that redraws every second. */
export function LiveHeader({ run, isRecording, ...header }) {
  const toast = useToast();
  const secondsLeft = useSecondsLeft(run);
  const status = useAttempt(run, savingStatusOf);
  const deadline = useAttempt(run, (state) => state.deadline);
  useClockNews(secondsLeft, deadline);
  return (
    <RunnerHeader
      secondsLeft={secondsLeft}
      badge={BADGES[isRecording ? 'recording' : status]}
      onClock={() => toast(timeLeftInWords(secondsLeft))}
      {...header}
    />
  );
}
