import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext';
import { shareText } from '../lib/shareText';

export function useShare() {
  const toast = useToast();

  async function copy(text, confirmation = 'Copied') {
    const wasCopied = await setStringAsync(text).catch(() => false);
    toast(wasCopied ? confirmation : 'Copying is blocked here. Select the text instead.');
  }

  async function share(text) {
    if (!(await shareText(text))) await copy(text, 'Copied, ready to paste');
  }

  /** Opens the person's own mail app on a ready message. */
  function mail({ to, subject, body }) {
    const [address, ...fields] = [to ?? '', subject, body.replace(/\r?\n/g, '\r\n')].map(encodeURIComponent);
    const link = `mailto:${address.replace('%40', '@')}?subject=${fields[0]}&body=${fields[1]}`;
    return Linking.openURL(link).catch(() => copy(body, 'No mail app opened, so the message is copied'));
  }

  return { copy, share, mail };
}
