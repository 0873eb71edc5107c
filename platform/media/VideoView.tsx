import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {CACHE_DIRECTORY} from '../../domain/files/paths';
import type {VideoViewProps} from '../../services/media/Camera';
import {useServices} from '../../services/useServices';

// iOS lets a page read local files only when the page is itself a file.
const PLAYER_PATH = `${CACHE_DIRECTORY}/video-player.html`;

function createPlayerHtml(videoPath: string): string {
  const videoUrl = `../${videoPath.split('/').map(encodeURIComponent).join('/')}`;
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin: 0; background: black">
<video src="${videoUrl}" controls autoplay playsinline controlslist="nodownload"
  onerror="ReactNativeWebView.postMessage(String(this.error.code))"
  style="display: block; width: 100vw; height: 100vh"></video>`;
}

export function VideoView({path, onError}: VideoViewProps) {
  const {fileStore} = useServices();
  const [preparedPath, setPreparedPath] = useState<string>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    fileStore.writeText(PLAYER_PATH, createPlayerHtml(path)).then(
      () => setPreparedPath(path),
      error => reportError(error),
    );
  }, [fileStore, path]);

  if (preparedPath !== path) {
    return null;
  }
  const playerUri = fileStore.getUri(PLAYER_PATH);
  return (
    <WebView
      source={{uri: playerUri}}
      originWhitelist={['file://*']}
      allowingReadAccessToURL={playerUri.slice(0, -PLAYER_PATH.length)}
      allowFileAccess
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      onMessage={({nativeEvent}) =>
        onError(
          new Error(`Playback failed with MediaError code ${nativeEvent.data}`),
        )
      }
      onError={({nativeEvent}) => onError(new Error(nativeEvent.description))}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({player: {backgroundColor: 'transparent'}});
