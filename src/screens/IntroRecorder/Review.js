import { mdiAlertCircle } from '@mdi/js';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VideoPlayer } from '../../components/VideoPlayer';
import { useSaveIntro } from '../../hooks/useSaveIntro';
import { formatSeconds } from '../../utils/time';

export function Review({ header, take, job, onRetake, onSaved }) {
  const saving = useSaveIntro(job, onSaved);
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={job ? 'Save and apply' : 'Save'}
        busy={saving.isPending || saving.isSuccess}
        onPress={() => saving.mutate(take)}
      />
      <Button label="Record again" kind="quiet" disabled={saving.isPending} onPress={onRetake} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="question" center>
        Happy with it?
      </Text>
      <Text
        variant="caption"
        center
      >{`${formatSeconds(take.durationSec)} · Nobody sees it until you apply`}</Text>
      {take.wasCut && (
        <Notice
          tinted
          icon={mdiAlertCircle}
          title="The recording was cut short"
          message="Check how it ends."
        />
      )}
      <VideoPlayer grow label="Your new intro video" source={{ url: take.uri }} />
    </Screen>
  );
}
