import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {ErrorState} from '../../../components/states/ErrorState';
import {getErrorMessage} from '../../../domain/text/getErrorMessage';
import {spacing} from '../../../helpers/tokens';
import type {CameraViewProps} from '../../../services/media/Camera';
import type {PermissionStatus} from '../../../services/Permissions';
import {useServices} from '../../../services/useServices';
import {messages} from './messages';

interface ViewfinderProps extends Omit<
  CameraViewProps,
  'recordsAudio' | 'onError'
> {
  isDimmed: boolean;
}

/** The live picture, or why there is none. It asks for the microphone when video is first chosen. */
export function Viewfinder({isDimmed, ...cameraProps}: ViewfinderProps) {
  const {formatMessage} = useIntl();
  const {CameraView, links, permissions} = useServices();
  const [microphoneStatus, setMicrophoneStatus] = useState<PermissionStatus>();
  const [failure, setFailure] = useState<Error>();
  const isVideo = cameraProps.mode === 'video';

  useEffect(() => {
    if (isVideo) {
      permissions.request('microphone').then(setMicrophoneStatus, setFailure);
    }
  }, [isVideo, permissions]);

  function handleError(error: Error) {
    cameraProps.onReadyChange(false);
    setFailure(error);
  }

  if (failure) {
    return (
      <ErrorState
        title={formatMessage(messages.failedTitle)}
        message={formatMessage(messages.failedMessage, {
          reason: getErrorMessage(failure),
        })}
        onRetry={() => setFailure(undefined)}
      />
    );
  }
  return (
    <View style={styles.fill}>
      {isVideo && microphoneStatus === 'denied' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            message={formatMessage(messages.noSound)}
            action={{
              label: formatMessage(messages.openSettings),
              onPress: links.openAppSettings,
            }}
          />
        </View>
      )}
      <View style={[styles.fill, isDimmed && styles.dimmed]}>
        <CameraView
          {...cameraProps}
          recordsAudio={microphoneStatus === 'granted'}
          onError={handleError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  dimmed: {opacity: 0.4},
  banner: {padding: spacing.sm},
});
