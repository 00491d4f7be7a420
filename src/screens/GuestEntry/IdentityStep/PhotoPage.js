import { mdiCamera, mdiCameraOff } from '@mdi/js';
import { useState } from 'react';
import { AccessDenied } from '../../../components/AccessDenied';
import { Announcement } from '../../../components/Announcement';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { LinkButton } from '../../../components/LinkButton';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDeviceSettings } from '../../../hooks/useDeviceSettings';
import { usePhotoCamera } from '../../../hooks/usePhotoCamera';
import { Viewfinder } from './Viewfinder';

const PAGES = {
  id: {
    facing: 'back',
    title: 'Your photo ID',
    framing: 'Fill the frame with the side that shows your face. You can cover the number.',
    checking: 'Is the face on it sharp, with no glare?',
  },
  selfie: {
    facing: 'front',
    title: 'Your selfie',
    framing: 'Face the light, and fit your head in the oval.',
    checking: 'Is your whole face clear and well lit?',
  },
};

const CAMERA_PROBLEMS = {
  denied: {
    title: 'Camera access is off',
    message: 'The face check needs the camera for two photos. Allow it, or go on without the check.',
  },
  missing: {
    title: 'No camera is available',
    message: 'Another app may be using it. Close that app, or go on without the check.',
  },
};

const SKIP_LABEL = 'Go on without the check';

export function PhotoPage({ kind, header, onTaken, onSkip }) {
  const { facing, title, framing, checking } = PAGES[kind];
  const camera = usePhotoCamera(facing);
  const settings = useDeviceSettings();
  const [{ uri, isTaking, error }, setShot] = useState({});
  const problem = !uri && CAMERA_PROBLEMS[camera.status];

  async function takePhoto() {
    setShot({ isTaking: true });
    try {
      setShot({ uri: await camera.takePhoto() });
    } catch {
      setShot({ error: { message: 'The camera did not take the photo. Try again.' } });
    }
  }

  function retake() {
    camera.discardPhoto(uri);
    setShot({});
  }

  if (problem) {
    return (
      <Screen
        header={header}
        footer={<Button kind="quiet" label={SKIP_LABEL} onPress={() => onSkip('no_camera')} />}
      >
        <Column grow center>
          <AccessDenied icon={mdiCameraOff} {...problem} settings={settings} onRetry={camera.retry} />
        </Column>
      </Screen>
    );
  }

  // One button in both states, so that keyboard focus stays on it.
  const mainAction = uri
    ? { label: 'Use photo', onPress: () => onTaken({ kind, uri }) }
    : {
        label: 'Take photo',
        icon: mdiCamera,
        busy: isTaking,
        disabled: camera.status !== 'ready',
        onPress: takePhoto,
      };
  const instruction = uri ? checking : framing;
  const footer = (
    <>
      <Row wrap>
        {uri ? <Button grow kind="quiet" label="Retake" onPress={retake} /> : null}
        <Button grow {...mainAction} />
      </Row>
      <LinkButton label={SKIP_LABEL} onPress={() => onSkip('declined')} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text variant="title" center>
        {title}
      </Text>
      <Viewfinder kind={kind} camera={camera} photo={uri && { uri, label: title }} />
      <Text tone="muted" center aria-live="polite">
        {instruction}
      </Text>
      <Announcement message={instruction} />
      <ErrorNotice error={error} />
    </Screen>
  );
}
