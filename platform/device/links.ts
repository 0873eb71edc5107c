import {Linking, Platform} from 'react-native';
import type {Links} from '../../services/device';

const WEB_URL_PATTERN = /^https?:\/\//i;

export const links: Links = {
  async openUrl(url) {
    if (!WEB_URL_PATTERN.test(url)) {
      throw new RangeError(`url must use http or https, got ${url}`);
    }
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to its Wi-Fi page.
  openNetworkSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.WIFI_SETTINGS')
      : Linking.openSettings(),
};
