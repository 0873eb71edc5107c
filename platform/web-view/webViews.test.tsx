import {fireEvent, render, screen} from '@testing-library/react-native';
import {runInNewContext} from 'node:vm';
import {Platform} from 'react-native';
import type {HtmlViewProps} from '../../services/web-view';
import {createCoreFakes} from '../../test/fakes/core';
import {WebView} from '../../test/fakes/libraries/webView';
import {createWebViewServices} from '.';

jest.mock('react-native-webview', () =>
  require('../../test/fakes/libraries/webView'),
);

function createWebView(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  const core = createCoreFakes();
  core.fileStore.getUri = path => `file:///app/${path}`;
  return createWebViewServices(core).webView;
}

function renderHtmlView(props: Partial<HtmlViewProps> = {}) {
  const {HtmlView} = createWebView('android');
  render(
    <HtmlView
      label="Page"
      html=""
      onMessage={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return screen.getByLabelText('Page');
}

test('delivers a reply to the page as text', () => {
  const reply = `'); "quoted"\n\\`;
  const view = renderHtmlView({
    onMessage: (_message, sendReply) => sendReply(reply),
  });
  const dispatchEvent = jest.fn();

  fireEvent(view, 'message', {nativeEvent: {data: 'request'}});
  runInNewContext(WebView.injectedScripts.at(-1)!, {
    window: {dispatchEvent},
    MessageEvent,
  });

  expect(dispatchEvent.mock.calls[0][0].data).toBe(reply);
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///app/files/show.json', false],
])('answers a navigation to %s with %s', (url, expected) => {
  expect(renderHtmlView().props.onShouldStartLoadWithRequest({url})).toBe(
    expected,
  );
});

test('reports the end of the render process', () => {
  const onError = jest.fn();

  fireEvent(renderHtmlView({onError}), 'renderProcessGone');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('has no native PDF view on Android', () => {
  expect(createWebView('android').NativePdfView).toBeNull();
});

test('lets the iOS PDF view read only its file', () => {
  const NativePdfView = createWebView('ios').NativePdfView!;

  render(<NativePdfView label="Page" path="tmp/a.pdf" onError={jest.fn()} />);

  expect(screen.getByLabelText('Page').props).toMatchObject({
    source: {uri: 'file:///app/tmp/a.pdf'},
    allowingReadAccessToURL: 'file:///app/tmp/a.pdf',
  });
});
