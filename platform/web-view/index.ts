import type {CoreServices} from '../../services/CoreServices';
import type {WebViewServices} from '../../services/web-view';

export function createWebViewServices(_core: CoreServices): WebViewServices {
  return {};
}
