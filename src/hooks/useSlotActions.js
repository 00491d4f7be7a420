import { Linking } from 'react-native';
import { calendarFile } from '../domain/calendarFile';
import { meetingLink } from '../domain/slots';
import '../lib/globalCrypto';
import { useShare } from './useShare';
import { useTextFile } from './useTextFile';

/** What either side can do with an interview slot. */
export function useSlotActions() {
  const handOver = useTextFile();
  const { copy } = useShare();
  return {
    addToCalendar: (slot) => handOver(calendarFile(slot)),
    join: (slot) =>
      Linking.openURL(meetingLink(slot)).catch(() =>
        copy(meetingLink(slot), 'The link did not open, so it is copied'),
      ),
  };
}
