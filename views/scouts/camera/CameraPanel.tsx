import ThunderboltFilled from '@ant-design/icons-svg/es/asn/ThunderboltFilled';
import ThunderboltOutlined from '@ant-design/icons-svg/es/asn/ThunderboltOutlined';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/icons/Icon';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import type {MediaBlock} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {createThemedStyles} from '../../../helpers/theme';
import {
  CORNER_RADIUS,
  MIN_TOUCH_SIZE,
  PILL_RADIUS,
  READABLE_WIDTH,
  spacing,
} from '../../../helpers/tokens';
import type {CapturedMedia} from '../../../services/media/MediaPicker';
import {Thumbnail} from '../Thumbnail';
import {messages} from './messages';
import {RecordingTimer} from './RecordingTimer';

const SIDE_SLOT_WIDTH = 84;
const LANDSCAPE_WIDTH = 300;

interface CameraPanelProps {
  mode: CapturedMedia['kind'];
  isRecording: boolean;
  isTorchOn: boolean;
  isLandscape: boolean;
  lastBlock: MediaBlock | undefined;
  shutter: ReactNode;
  onModeChange: (mode: CapturedMedia['kind']) => void;
  onTorchChange: (isOn: boolean) => void;
  onDone: () => void;
}

export function CameraPanel({
  mode,
  isRecording,
  isTorchOn,
  isLandscape,
  lastBlock,
  shutter,
  onModeChange,
  onTorchChange,
  onDone,
}: CameraPanelProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const styles = useThemedStyles();
  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <View style={styles.row}>
        <View style={styles.torch} />
        <View style={styles.modes}>
          {isRecording ? (
            <RecordingTimer />
          ) : (
            <SegmentedControl
              label={formatMessage(messages.mode)}
              options={(['photo', 'video'] as const).map(value => ({
                value,
                label: formatMessage(messages[value]),
              }))}
              value={mode}
              onChange={onModeChange}
            />
          )}
        </View>
        <Touchable
          role="switch"
          aria-label={formatMessage(messages.torch)}
          aria-checked={isTorchOn}
          onPress={() => onTorchChange(!isTorchOn)}
          style={[styles.torch, isTorchOn ? styles.torchOn : styles.torchOff]}>
          <Icon
            icon={isTorchOn ? ThunderboltFilled : ThunderboltOutlined}
            size={20}
            color={isTorchOn ? 'onAccentFill' : 'text'}
          />
        </Touchable>
      </View>
      <View style={styles.row}>
        <View style={styles.slot}>
          {lastBlock && !isRecording && (
            <Touchable
              aria-label={formatMessage(messages.openLast)}
              onPress={() => openScreen('ScoutViewer', {blockId: lastBlock.id})}
              style={styles.lastCapture}>
              <Thumbnail path={lastBlock.thumbnailFilePath} />
            </Touchable>
          )}
        </View>
        {shutter}
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={onDone}
          style={styles.slot}
        />
      </View>
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  panel: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  landscapePanel: {width: LANDSCAPE_WIDTH},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  modes: {width: 164},
  torch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
  torchOn: {backgroundColor: colors.accentFill},
  torchOff: {backgroundColor: colors.surfaceRaised},
  slot: {width: SIDE_SLOT_WIDTH},
  lastCapture: {
    width: 56,
    height: 56,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
}));
