import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { ThemeWrapper } from '../../../../dev/testing/ThemeWrapper';
import { ScreenStack } from '../../../layouts/ScreenStack';
import { IdentityStep } from '.';

const mockDeleted = [];

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  let shots = 0;
  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    takePictureAsync = async () => ({ uri: `${this.props.facing}${++shots}` });
    render = () => null;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.delete = () => mockDeleted.push(uri);
  },
}));

// A 12-megapixel picture whose saved name tells what was done to it.
jest.mock('expo-image-manipulator', () => {
  const editing = (uri) => ({
    crop: (area) => editing(`${uri} crop ${Object.values(area)}`),
    resize: (size) => editing(`${uri} resize ${Object.values(size)}`),
    renderAsync: async () => ({
      uri,
      width: 3000,
      height: 4000,
      release() {},
      saveAsync: async ({ format }) => ({ uri: `${uri} ${format}` }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (source) => editing(source.uri ?? source) },
  };
});

const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));

async function openCamera({ granted }) {
  const onDone = jest.fn();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const GuestEntry = () => <IdentityStep employerName="Northwind Labs" onDone={onDone} />;
  render(
    <NavigationContainer>
      <ScreenStack names={['GuestEntry']} components={{ GuestEntry }} />
    </NavigationContainer>,
    { wrapper: ThemeWrapper },
  );
  await press('I agree to the face check', 'checkbox');
  await press('Open camera');
  return onDone;
}

beforeEach(() => jest.useFakeTimers());

test('photos come from the back and front cameras as 1,280 px squares, and no other copy stays', async () => {
  const onDone = await openCamera({ granted: true });
  for (const name of ['Take photo', 'Retake', 'Take photo', 'Use photo', 'Take photo', 'Use photo'])
    await press(name);
  const edits = 'crop 0,500,3000,3000 resize 1280,1280 jpeg';
  expect(onDone).toHaveBeenCalledWith({
    identity: 'consented',
    photos: [
      { kind: 'id', uri: `back2 ${edits}` },
      { kind: 'selfie', uri: `front3 ${edits}` },
    ],
  });
  expect(mockDeleted).toEqual(['back1', `back1 ${edits}`, 'back2', 'front3']);
});

test('a denied camera offers the phone’s settings, and going on without it', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const onDone = await openCamera({ granted: false });
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Go on without the check');
  expect(onDone).toHaveBeenCalledWith({ identity: 'no_camera', photos: [] });
});
