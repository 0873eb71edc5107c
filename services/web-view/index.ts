import type {ComponentType} from 'react';

export interface HtmlViewProps {
  /** Names the view for screen readers. */
  label: string;
  /** A self-contained page. It cannot navigate or read files. */
  html: string;
  /**
   * Receives the text that the page passes to `ReactNativeWebView.postMessage`.
   * reply sends text back as a `message` event on the page's window.
   */
  onMessage: (message: string, reply: (message: string) => void) => void;
  /** The page failed to load, or the system ended its process. */
  onError: (reason: string) => void;
}

export interface NativePdfViewProps extends Pick<
  HtmlViewProps,
  'label' | 'onError'
> {
  /** A FileStore path that ends in .pdf. */
  path: string;
}

export interface WebViewServices {
  webView: {
    HtmlView: ComponentType<HtmlViewProps>;
    /** Null where the web view cannot display a PDF by itself. */
    NativePdfView: ComponentType<NativePdfViewProps> | null;
  };
}
