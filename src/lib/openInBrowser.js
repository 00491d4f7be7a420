import { Linking } from 'react-native';

/** Opens the address that `findUrl` resolves to, outside the app. */
export const openInBrowser = async (findUrl) => Linking.openURL(await findUrl());
