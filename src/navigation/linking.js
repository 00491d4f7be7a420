import { getStateFromPath } from '@react-navigation/native';
import { accountPaths, allTabs, guestPaths } from '../config/routes';
import { settings } from '../config/settings';
import { guestLinkState, getLaunchUrl } from './guestLinkState';

const pathsOf = (names) => Object.fromEntries(names.map((name) => [name, accountPaths[name]]));
const inTabs = allTabs.flatMap(([, names]) => names);

const accountScreens = {
  Tabs: {
    screens: Object.fromEntries(allTabs.map(([tab, names]) => [tab, { screens: pathsOf(names) }])),
  },
  ...pathsOf(Object.keys(accountPaths).filter((name) => !inTabs.includes(name))),
};

export const linking = {
  prefixes: ['foothold://', settings.webOrigin],
  config: { screens: { Account: { screens: accountScreens }, ...guestPaths } },
  // The default gives up on a launch URL after 150 ms, which a cheap phone can exceed.
  getInitialURL: getLaunchUrl,
  getStateFromPath(path, config) {
    if (/^\/?a\//i.test(path)) return guestLinkState(path);
    const referral = /^\/?r\/([\w-]+)/i.exec(path)?.[1];
    return getStateFromPath(referral ? `/?referral=${referral}` : path, config);
  },
};
