import type {WebViewServices} from '../../../services/web-view';
import {FrameHtmlView} from './FrameHtmlView';

export function createWebViewStandIns(): WebViewServices {
  return {webView: {HtmlView: FrameHtmlView, NativePdfView: null}};
}
