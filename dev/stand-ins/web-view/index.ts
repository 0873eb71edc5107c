import type {CoreServices} from '../../../services/CoreServices';
import type {WebViewServices} from '../../../services/web-view';

export function createWebViewStandIns(_core: CoreServices): WebViewServices {
  return {};
}
