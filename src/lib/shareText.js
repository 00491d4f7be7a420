import { Share } from 'react-native';

/** Opens the share sheet. Resolves to false where there is none; closing it is not a failure. */
export const shareText = (message) =>
  Share.share({ message }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
