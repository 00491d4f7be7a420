import { mdiVideo } from '@mdi/js';
import { Block } from '../../components/Block';
import { Button } from '../../components/Button';
import { Disc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { VideoPlayer } from '../../components/VideoPlayer';
import { WaitingUploads } from '../../components/WaitingUploads';
import { useUploads } from '../../context/UploadsContext';
import { MAX_INTRO_SEC } from '../../domain/recordings';
import { findUpload } from '../../domain/uploads';
import { useGo } from '../../hooks/useGo';
import { useKeptVideo } from '../../hooks/useKeptVideo';
import { useSignedUrl } from '../../hooks/useSignedUrl';
import { formatDay, formatSeconds } from '../../utils/time';

export function IntroVideo({ profile }) {
  const { intro_video_key: key, intro_duration_sec: durationSec, intro_saved_at: savedAt } = profile;
  const go = useGo();
  const uploads = useUploads();
  const queued = findUpload(uploads.entries, { kind: 'intro' })?.value.recording;
  const onDevice = useKeptVideo(queued);
  const onServer = useSignedUrl('videos', queued ? null : key);
  const record = () => go.to('IntroRecorder');
  return (
    <Section title="Intro video">
      <WaitingUploads uploads={uploads} only={({ kind }) => kind === 'intro'} />
      {queued || key ? (
        <Block>
          <VideoPlayer key={queued?.name ?? key} label="Intro video" source={queued ? onDevice : onServer} />
          <ListRow
            title={formatSeconds(queued?.durationSec ?? durationSec)}
            subtitle={queued ? 'New recording' : `Recorded ${formatDay(savedAt)}`}
            action={
              <Button
                compact
                kind="raised"
                label="Replace"
                spokenLabel="Replace intro video"
                onPress={record}
              />
            }
          />
        </Block>
      ) : (
        <Block>
          <ListRow
            leading={<Disc icon={mdiVideo} />}
            title="No intro video yet"
            subtitle={`Up to ${MAX_INTRO_SEC} s. You need one to apply.`}
          />
          <Button compact kind="second" label="Record intro" onPress={record} />
        </Block>
      )}
    </Section>
  );
}
