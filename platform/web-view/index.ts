import {Platform} from 'react-native';
import type {CoreServices} from '../../services/CoreServices';
import type {WebViewServices} from '../../services/web-view';
import {createNativePdfView, HtmlView} from './webViews';

export function createWebViewServices({
  fileStore,
}: CoreServices): WebViewServices {
  return {
    webView: {
      HtmlView,
      NativePdfView:
        Platform.OS === 'ios' ? createNativePdfView(fileStore) : null,
    },
  };
}
