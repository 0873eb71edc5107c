import {createElement} from 'react';
import type {HtmlViewProps, WebViewServices} from '../../../services/web-view';

/** Runs no page. A test finds it by label and fires its message and error events. */
function FakeHtmlView({label, onMessage, onError}: HtmlViewProps) {
  return createElement('HtmlView', {'aria-label': label, onMessage, onError});
}

export function createWebViewFakes(): WebViewServices {
  return {webView: {HtmlView: FakeHtmlView, NativePdfView: null}};
}
