import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import {createThemedStyles} from '../../../helpers/theme';
import {PILL_RADIUS} from '../../../helpers/tokens';
import type {CapturedMedia} from '../../../services/media/MediaPicker';
import {messages} from './messages';
import {type useCapture} from './useCapture';

interface ShutterProps {
  mode: CapturedMedia['kind'];
  capture: ReturnType<typeof useCapture>;
  isCameraReady: boolean;
}

export function Shutter({mode, capture, isCameraReady}: ShutterProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const isRecording = capture.activity === 'video';
  const videoAction = isRecording ? 'stopVideo' : 'startVideo';
  const action = mode === 'photo' ? 'takePhoto' : videoAction;
  return (
    <Touchable
      aria-label={formatMessage(messages[action])}
      disabled={
        !isRecording && (!isCameraReady || capture.activity === 'photo')
      }
      onPress={() => capture[action]()}
      style={styles.ring}>
      <View style={[styles.disc, styles[action]]} />
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  ring: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    borderWidth: 4,
    borderColor: colors.barText,
  },
  disc: {width: 62, height: 62, borderRadius: PILL_RADIUS},
  takePhoto: {backgroundColor: colors.barText},
  startVideo: {backgroundColor: colors.danger},
  stopVideo: {
    width: 32,
    height: 32,
    borderRadius: 6,
    backgroundColor: colors.danger,
  },
}));
