import {Component, createElement} from 'react';

/** Replaces react-native-webview. It keeps the scripts that would run in the page. */
export class WebView extends Component {
  static injectedScripts: string[] = [];

  injectJavaScript(script: string) {
    WebView.injectedScripts.push(script);
  }

  render() {
    return createElement('RNCWebView', this.props);
  }
}
