import { Linking } from 'react-native';
import type { LinkOpener } from '../deviceCapabilities';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
