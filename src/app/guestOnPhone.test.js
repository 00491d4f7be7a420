import { radio } from '../../dev/testing/phoneOnLocalSupabase';

import { newRecruiter } from '../../dev/testing/accounts';
import { fourQuestions, newAssessment } from '../../dev/testing/assessments';
import { sql } from '../../dev/testing/database';
import { answerRows } from '../../dev/testing/guests';
import { toneWav } from '../../dev/testing/sound';

const APP_TRANSFORM_TIMEOUT_MS = 300_000;

// The app runs on real timers and a real server, so its state also updates outside act().
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

const mockSound = new Uint8Array(toneWav());
const mockRecorderStatus = { isRecording: false, durationMillis: 1000 };

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomValues: randomFillSync,
    digest: async (algorithm, bytes) => createHash(algorithm).update(bytes).digest(),
  };
});
jest.mock('expo-audio', () => {
  const { File, Paths } = require('expo-file-system');
  const take = new File(Paths.cache, 'take.aac');
  const recorder = {
    uri: take.uri,
    prepareToRecordAsync: async () => take.create(),
    record() {
      take.write(mockSound);
      mockRecorderStatus.isRecording = true;
    },
    getStatus: () => mockRecorderStatus,
    async stop() {
      mockRecorderStatus.isRecording = false;
    },
  };
  const granted = async () => ({ granted: true });
  return {
    RecordingPresets: {},
    getRecordingPermissionsAsync: granted,
    requestRecordingPermissionsAsync: granted,
    setAudioModeAsync: async () => {},
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => ({ addListener: () => ({ remove() {} }) }),
    useAudioPlayerStatus: () => ({ currentTime: NaN, duration: NaN }),
  };
});

const [, , written, spoken] = fourQuestions;
let phone;
let assessment;

/** Starts the app in fresh modules, as after a kill. Only `storage` is left from before. */
function launch(launchUrl, storage = {}) {
  jest.resetModules();
  const { AppState, BackHandler, Linking } = require('react-native');
  const library = require('@testing-library/react-native/pure');
  const disk = require('@react-native-async-storage/async-storage');
  const listeners = new Set();
  for (const source of [AppState, BackHandler, Linking]) {
    source.addEventListener = (...listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  }
  Linking.getInitialURL = async () => launchUrl;
  disk.multiSet(Object.entries(storage));
  library.configure({ asyncUtilTimeout: 20_000 });
  phone = {
    ...library,
    ...library.render(require('react').createElement(require('../../App').default)),
    emit: (type, event) =>
      library.act(async () => [...listeners].forEach(([name, listen]) => name === type && listen(event))),
    async kill() {
      const seats = await require('../services/seats').openSeats();
      seats.forEach(({ run }) => run.close());
      await library.cleanupAsync();
      return Object.fromEntries(await disk.multiGet(await disk.getAllKeys()));
    },
  };
}

const fire = (...event) => phone.act(async () => phone.fireEvent(...event));
const press = async (name) => fire(await phone.findByRole('button', { name }), 'press');
const type = async (label, text) => fire(await phone.findByLabelText(label), 'changeText', text);
const expectEntry = async () => expect(await phone.findByRole('button', { name: /^Start · / })).toBeTruthy();

async function expectOnServer(answers) {
  const [{ id }] = await sql('select id from assessment_attempts where assessment_id = $1', [assessment.id]);
  await phone.waitFor(async () => expect(await answerRows(id)).toMatchObject(answers));
}

async function start() {
  launch(`foothold://a/${assessment.token}`);
  await type('Your name', 'Amara Okafor');
  await type('E-mail', 'amara@example.test');
  await press(/^Start · /);
  await phone.findByText(spoken.prompt);
}

// With an empty Jest cache, transforming the app takes longer than a test's timeout.
beforeAll(() => {
  require('@testing-library/react-native/pure');
  require('../../App');
}, APP_TRANSFORM_TIMEOUT_MS);

beforeEach(async () => {
  radio.isOn = true;
  assessment = await newAssessment(await newRecruiter(), { questions: [spoken, written] });
});

afterEach(() => phone.kill());

test.each(['foothold://', 'https://foothold.example.test/'])(
  '%sa/<token> opens Guest Entry',
  async (base) => {
    launch(`${base}a/${assessment.token}`);
    await expectEntry();

    const other = await newAssessment(await newRecruiter(), { title: 'Opened while running' });
    await phone.emit('url', { url: `${base}a/${other.token}` });
    expect(await phone.findByText('Opened while running')).toBeTruthy();
  },
);

test('fault 20: a launch URL that arrives 2 s late, with tracking, opens Guest Entry', async () => {
  launch(
    new Promise((resolve) => setTimeout(resolve, 2000, `foothold://a/${assessment.token}?utm_source=x`)),
  );
  await expectEntry();
});

test('fault 3: killed and reopened offline, it has the same question, text and time', async () => {
  await start();
  await press('Next');
  radio.isOn = false;
  await fire(phone.getByLabelText('Your answer'), 'change', { nativeEvent: { text: 'Typed in a tunnel' } });

  launch(null, await phone.kill());
  expect(await phone.findByDisplayValue('Typed in a tunnel')).toBeTruthy();
  expect(phone.getByText(/^(29:\d\d|30:00)$/, { includeHiddenElements: true })).toBeTruthy();
  await expectOnServer([]);

  radio.isOn = true;
  await expectOnServer([{ question_id: written.id, value: 'Typed in a tunnel' }]);
});

test('fault 21: a call that comes in mid-recording keeps what was recorded', async () => {
  await start();
  await press('Start recording');
  await phone.findByRole('button', { name: 'Stop and save' });
  // A call interrupts the audio session, and expo-audio then pauses the recorder.
  mockRecorderStatus.isRecording = false;
  expect(await phone.findByText(/The recording was interrupted/)).toBeTruthy();
  await expectOnServer([{ question_id: spoken.id, is_answered: true }]);
});

test('a recording in progress is checkpointed to the document directory', async () => {
  await start();

  await press('Start recording');

  const { key } = await require('../services/seats').currentSeat();
  const { fileStore } = require('../lib/fileStore');
  await phone.waitFor(async () => {
    expect(new Uint8Array(await fileStore.read(`${key}.checkpoint`))).toEqual(mockSound);
  });
});

test('the back button warns that the clock goes on', async () => {
  await start();
  await phone.emit('hardwareBackPress');
  expect(await phone.findByText(/The clock goes on while you are away/)).toBeTruthy();
});
