import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, useState } from 'react';
import { PHOTO_QUALITY, photoCrop } from '../domain/photoCrop';
import { watchForeground } from '../lib/foreground';

const discardPhoto = (uri) => new File(uri).delete();

async function croppedForSending(uri) {
  // Rendering first gives the upright size, whichever way the sensor lies.
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const { x, y, side, sentSide } = photoCrop(upright.width, upright.height);
  const square = await ImageManipulator.manipulate(upright)
    .crop({ originX: x, originY: y, width: side, height: side })
    .resize({ width: sentSide, height: sentSide })
    .renderAsync();
  const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  upright.release();
  square.release();
  return saved.uri;
}

/**
 * A camera for still photos. `status` is 'starting', 'ready', 'denied' or 'missing', and `preview` holds
 * the viewfinder's props, or is null when there is nothing to show.
 */
export function usePhotoCamera(facing) {
  const [view, setView] = useState(null);
  const [permission, setPermission] = useState(null);
  const [viewStatus, setViewStatus] = useState('starting');

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(setPermission);
    // They may have allowed it in the phone's settings meanwhile.
    return watchForeground(
      (isInFront) => isInFront && Camera.getCameraPermissionsAsync().then(setPermission),
    );
  }, []);

  const preview = {
    ref: setView,
    facing,
    onCameraReady: () => setViewStatus('ready'),
    onMountError: () => setViewStatus('missing'),
  };
  return {
    status: permission?.granted === false ? 'denied' : viewStatus,
    preview: permission?.granted && viewStatus !== 'missing' ? preview : null,
    discardPhoto,
    retry() {
      setViewStatus('starting');
      Camera.requestCameraPermissionsAsync().then(setPermission);
    },
    async takePhoto() {
      const { uri } = await view.takePictureAsync({ shutterSound: false });
      return croppedForSending(uri).finally(() => discardPhoto(uri));
    },
  };
}
