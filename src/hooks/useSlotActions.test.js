import { renderHook } from '@testing-library/react-native';
import { handOverTextFile } from '../lib/handOverTextFile';

jest.mock('../lib/handOverTextFile', () => ({ handOverTextFile: jest.fn(async () => {}) }));

test('a calendar file is made on an engine with no crypto, as Hermes is', async () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  const { useSlotActions } = jest.requireActual('./useSlotActions');
  const slot = { id: 'slot-1', employerName: 'Oak & Field', startsAt: '2027-01-14T09:00Z', durationMin: 30 };
  await renderHook(useSlotActions).result.current.addToCalendar(slot);
  expect(handOverTextFile).toHaveBeenCalledWith({
    name: 'Interview-Oak-Field.ics',
    mimeType: 'text/calendar',
    text: expect.stringContaining('DTEND:20270114T093000Z'),
  });
});
