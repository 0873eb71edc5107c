import {createElement} from 'react';
import type {CoreServices} from '../../../services/CoreServices';
import type {HtmlViewProps, WebViewServices} from '../../../services/web-view';

/** Runs no page. A test finds it by label and fires its message and error events. */
function FakeHtmlView({label, onMessage, onError}: HtmlViewProps) {
  return createElement('HtmlView', {'aria-label': label, onMessage, onError});
}

export function createWebViewFakes(_core: CoreServices): WebViewServices {
  return {webView: {HtmlView: FakeHtmlView, NativePdfView: null}};
}
