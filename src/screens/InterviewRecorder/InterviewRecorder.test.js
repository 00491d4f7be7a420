import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Linking, Platform } from 'react-native';
import { InterviewRecorder } from '.';
import { ThemeWrapper } from '../../../dev/testing/ThemeWrapper';
import { recordedFile, standInForUploads } from '../../../dev/testing/uploadStandIn';
import { UploadsProvider } from '../../context/UploadsContext';
import { deviceStore } from '../../lib/deviceStore';

const mockPhone = {};

jest.mock('../../context/SessionContext', () => ({ useSession: () => ({ userId: 'amara' }) }));
jest.mock('@supabase/supabase-js', () => ({ createClient: () => ({}) }));
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-video', () => {
  const player = { addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: () => null };
});
jest.mock('expo-camera', () => {
  class CameraView extends require('react').Component {
    componentDidMount() {
      mockPhone.cameraMountCount += 1;
      this.props.onCameraReady();
    }
    recordAsync = (options) =>
      new Promise((finish, fail) =>
        Object.assign(mockPhone, { finish, fail, setup: { ...this.props, ...options } }),
      );
    stopRecording = () => mockPhone.finish(mockPhone.nextFile());
    render = () => null;
  }
  const camera = async () => ({ granted: true });
  const microphone = async () => ({ granted: mockPhone.allowsMicrophone });
  const Camera = {
    requestCameraPermissionsAsync: camera,
    getCameraPermissionsAsync: camera,
    requestMicrophonePermissionsAsync: microphone,
    getMicrophonePermissionsAsync: microphone,
  };
  return { Camera, CameraView };
});

const Stack = createNativeStackNavigator();
const appWatchers = new Set();
let server;

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const moveApp = (state) => act(async () => [...appWatchers].forEach((watcher) => watcher(state)));
const accepted = (name) => server.accepted.findLast((call) => call.name === name);

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(0);
  await pass(0.01);
}

async function openCameraCheck() {
  render(
    <ThemeWrapper>
      <QueryClientProvider client={new QueryClient()}>
        <UploadsProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen
                name="Interview"
                component={InterviewRecorder}
                initialParams={{ requestId: 'r' }}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </UploadsProvider>
      </QueryClientProvider>
    </ThemeWrapper>,
  );
  await pass(1);
  await press('Check my camera');
}

function rotateWindow() {
  const window = Dimensions.get('window');
  return act(async () =>
    Dimensions.set({ window: { ...window, width: window.height, height: window.width } }),
  );
}

async function startRecording() {
  await openCameraCheck();
  await press('Start interview');
  await press('Record now');
  await pass(20);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, watcher) => {
    appWatchers.add(watcher);
    return { remove: () => appWatchers.delete(watcher) };
  });
  let takes = 0;
  Object.assign(mockPhone, {
    allowsMicrophone: true,
    cameraMountCount: 0,
    nextFile: () => recordedFile(`take ${++takes}`, 'mov'),
  });
  await deviceStore.removeUnder('');
  server = standInForUploads('amara');
  server.replies.own_interview = {
    id: 'r',
    state: 'waiting',
    dueAt: '2099-01-01T00:00:00Z',
    questions: [{ prompt: 'Why us?', started: 0, finished: 0 }],
  };
});

test('recording starts after 30 s, stops at 3 min, and uploads the phone’s file', async () => {
  await openCameraCheck();
  await press('Start interview');
  await pass(29);
  expect(screen.getByText('s to think')).toBeOnTheScreen();
  await pass(1.2);
  expect(screen.getByText('Recording 0:00 / 3:00')).toBeOnTheScreen();
  expect(mockPhone.setup).toMatchObject({ mode: 'video', facing: 'front', videoBitrate: 1e6, codec: 'avc1' });

  await pass(181);
  await pass(1);
  await press('Use this answer');
  expect([...server.files.values()]).toEqual([{ contentType: 'video/quicktime', content: 'take 1' }]);
  expect(accepted('save_interview_answer')).toMatchObject({ p_duration_sec: 180, p_was_interrupted: false });
});

test('a call during the retake is free, is reported, and leaves the first take', async () => {
  await startRecording();
  await press('Stop');
  await press('Retake');
  await press('Start retake');
  await pass(10);
  await moveApp('background');
  await moveApp('active');
  await pass(1);

  expect(screen.getByText('0:20 · 1 retake left')).toBeOnTheScreen();
  await press('Use this answer');
  expect([...server.files.values()]).toMatchObject([{ content: 'take 1' }]);
  expect(accepted('save_interview_answer')).toMatchObject({ p_was_interrupted: true });
});

test('a camera that keeps failing does not trap the candidate', async () => {
  const fail = () => act(async () => mockPhone.fail(new Error('Video recording failed')));
  await startRecording();
  for (const left of ['2 takes', '1 take']) {
    await fail();
    expect(screen.getByText(new RegExp(`You have ${left} left`))).toBeOnTheScreen();
    await press('Record again');
    await pass(5);
  }
  await fail();
  await press('Skip this question');
  await press('Skip it');
  await press('Submit interview');
  expect(server.accepted).toContainEqual({ name: 'submit_interview', p_request_id: 'r' });
  expect(accepted('count_interview_takes')).toMatchObject({ p_started: 3, p_finished: 0 });
});

test('a denied microphone leads to the settings, and is noticed on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mockPhone.allowsMicrophone = false;
  await openCameraCheck();
  expect(screen.getByRole('button', { name: 'Start interview' })).toBeDisabled();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  mockPhone.allowsMicrophone = true;
  await moveApp('active');
  expect(screen.getByRole('button', { name: 'Start interview' })).toBeEnabled();
});

test('a rotation between takes remounts the camera on Android only', async () => {
  await openCameraCheck();

  await rotateWindow();

  expect(mockPhone.cameraMountCount).toBe(Platform.OS === 'android' ? 2 : 1);
});

test('a rotation during a take does not remount the camera', async () => {
  await startRecording();
  const { cameraMountCount } = mockPhone;

  await rotateWindow();

  expect(mockPhone.cameraMountCount).toBe(cameraMountCount);
});
