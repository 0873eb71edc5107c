import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/icons/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Sheet} from '../../../components/sheets/Sheet';
import {PermissionGuard} from '../../../components/states/PermissionGuard';
import {Text} from '../../../components/Text';
import {formatDuration} from '../../../domain/scout/blocks';
import type {ScoutBlock} from '../../../domain/scout/records';
import type {TabReference} from '../../../domain/scout/scouts';
import {spacing} from '../../../helpers/tokens';
import {useKeepAwake} from '../../../helpers/useKeepAwake';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {messages} from './messages';
import {useMemoRecording} from './useMemoRecording';
import {BAR_PITCH, Waveform} from './Waveform';

const WAVEFORM_HEIGHT = 72;

interface RecorderSheetProps {
  tab: TabReference;
  onSaved: (memo: ScoutBlock) => void;
  onClose: () => void;
}

/** Starts recording when it opens. Closing it in any way saves the memo. */
export function RecorderSheet(props: RecorderSheetProps) {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      isPersistent
      title={formatMessage(messages.title)}
      onClose={props.onClose}>
      <PermissionGuard permission="microphone">
        <Recorder {...props} />
      </PermissionGuard>
    </Sheet>
  );
}

function Recorder({tab, onSaved, onClose}: RecorderSheetProps) {
  const {formatMessage} = useIntl();
  const {width, onLayout} = useLayoutSize();
  const progress = useMemoRecording({tab, onSaved, onEnded: onClose});
  useKeepAwake();

  const barCount = Math.max(1, Math.floor(width / BAR_PITCH));
  const recentLevels = progress?.levels.slice(-barCount) ?? [];
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.status}>
          <Badge
            tone={progress && 'danger'}
            label={formatMessage(
              progress ? messages.recording : messages.starting,
            )}
          />
          <Text role="timer" variant="readout">
            {formatDuration(progress?.durationMs ?? 0)}
          </Text>
        </View>
        <View onLayout={onLayout}>
          <Waveform
            levels={Array.from(
              {length: barCount},
              (_, index) => recentLevels[index] ?? 0,
            )}
            height={WAVEFORM_HEIGHT}
            coloredCount={recentLevels.length}
            color="danger"
          />
        </View>
        <View style={styles.meter}>
          <Icon icon={AudioOutlined} size={18} color="textMuted" />
          <View style={styles.meterBar}>
            <ProgressBar
              label={formatMessage(messages.level)}
              fraction={recentLevels[recentLevels.length - 1] ?? 0}
            />
          </View>
        </View>
      </Card>
      <Button
        variant="primary"
        label={formatMessage(messages.stop)}
        onPress={onClose}
        style={styles.stopButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.lg},
  status: {alignItems: 'center', gap: spacing.xs},
  meter: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  meterBar: {flex: 1},
  stopButton: {minHeight: 64},
});
