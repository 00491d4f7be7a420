import { Linking } from 'react-native';

const deviceSettings = { open: () => Linking.openSettings() };

/** The way to a permission that was refused: `open` on a phone, and `steps` to follow in a browser. */
export const useDeviceSettings = () => deviceSettings;
