import {useEffect, useMemo, useRef} from 'react';
import type {HtmlViewProps} from '../../../services/web-view';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, '*')};</script>`;
const FRAME_STYLE = {flex: 1, width: '100%', border: 0};

/** A sandboxed frame has an opaque origin, as inline HTML has in a phone's web view. */
export function FrameHtmlView({label, html, onMessage}: HtmlViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(
    () => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [html],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      const frameWindow = frameRef.current?.contentWindow;
      if (frameWindow && event.source === frameWindow) {
        onMessage(event.data, reply => frameWindow.postMessage(reply, '*'));
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={source}
      style={FRAME_STYLE}
    />
  );
}
