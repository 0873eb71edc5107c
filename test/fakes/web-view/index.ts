import type {CoreServices} from '../../../services/CoreServices';
import type {WebViewServices} from '../../../services/web-view';

export function createWebViewFakes(_core: CoreServices) {
  return {} satisfies WebViewServices;
}
