import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { watchConnection } from '../lib/connection';
import { continueAttempt, earlierAttempts, startAttempt } from '../services/entering';
import { openLink } from '../services/guest';
import { sitDown, standUp } from '../services/seats';

/** What a link is for, the `earlier` seats that this device has on it, and the two ways in. */
export function useGuestEntry(token) {
  const navigation = useNavigation();
  const [{ link, error }, setRead] = useState({});
  const [earlier, setEarlier] = useState();

  const read = useCallback(() => {
    earlierAttempts(token).then(setEarlier);
    openLink(token).then(
      (found) => setRead({ link: found }),
      (failure) => setRead((before) => (before.link ? before : { error: failure })),
    );
  }, [token]);

  useEffect(() => {
    standUp();
    read();
  }, [read]);

  const isUnreached = Boolean(error?.isRetryable);
  useEffect(
    () => (isUnreached ? watchConnection((isOnline) => isOnline && read()) : undefined),
    [isUnreached, read],
  );

  // A slow request can finish after its guest has left and handed the device on.
  const activateSeatIfFocused = (seat) => navigation.isFocused() && sitDown(seat);

  return {
    link,
    error,
    earlier,
    start: (details) => startAttempt(token, details).then(activateSeatIfFocused),
    carryOn: (seat) => continueAttempt(token, seat).then(activateSeatIfFocused),
    reload() {
      setRead({});
      read();
    },
  };
}
