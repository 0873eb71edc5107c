import type {CoreServices} from '../../../services/CoreServices';
import type {WebViewServices} from '../../../services/web-view';
import {FrameHtmlView} from './FrameHtmlView';

export function createWebViewStandIns(_core: CoreServices): WebViewServices {
  return {webView: {HtmlView: FrameHtmlView, NativePdfView: null}};
}
