import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView, type WebViewProps} from 'react-native-webview';
import type {FileStore} from '../../services/FileStore';
import type {HtmlViewProps, NativePdfViewProps} from '../../services/web-view';

const PROCESS_ENDED_REASON = 'The system ended the web view process';

function getCommonProps(
  {label, onError}: Pick<HtmlViewProps, 'label' | 'onError'>,
  allowedScheme: 'about:' | 'file:',
): WebViewProps {
  return {
    accessibilityLabel: label,
    // The library hands a URL outside this list to the system, whatever its scheme.
    originWhitelist: ['*'],
    onShouldStartLoadWithRequest: ({url}) => url.startsWith(allowedScheme),
    onError: ({nativeEvent}) => onError(nativeEvent.description),
    onContentProcessDidTerminate: () => onError(PROCESS_ENDED_REASON),
    onRenderProcessGone: () => onError(PROCESS_ENDED_REASON),
    style: styles.webView,
  };
}

export function HtmlView({html, onMessage, ...props}: HtmlViewProps) {
  const webViewRef = useRef<WebView>(null);

  // WebView.postMessage targets the window on iOS and the document on Android.
  function sendReply(message: string) {
    webViewRef.current?.injectJavaScript(
      `window.dispatchEvent(new MessageEvent('message', {data: ${JSON.stringify(message)}})); true;`,
    );
  }

  return (
    <WebView
      {...getCommonProps(props, 'about:')}
      ref={webViewRef}
      source={{html}}
      onMessage={({nativeEvent}) => onMessage(nativeEvent.data, sendReply)}
    />
  );
}

export function createNativePdfView(fileStore: FileStore) {
  return function NativePdfView({path, ...props}: NativePdfViewProps) {
    const uri = fileStore.getUri(path);
    return (
      <WebView
        {...getCommonProps(props, 'file:')}
        source={{uri}}
        allowingReadAccessToURL={uri}
      />
    );
  };
}

// The default white would flash in a dark venue.
const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
