import CloseOutlined from '@ant-design/icons-svg/es/asn/CloseOutlined';
import ThunderboltOutlined from '@ant-design/icons-svg/es/asn/ThunderboltOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {useDescribeUniverse} from '../../components/network/networkText';
import {Row} from '../../components/Row';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  hasFindings,
  type FlickerSummary,
} from '../../domain/network/viewer/FlickerFinder';
import {DiscardLogSheet} from './DiscardLogSheet';
import {formatClockTime} from './formatClockTime';
import {messages} from './messages';
import type {ViewerControls} from './ViewerControls';

const MODES = ['flicker', 'channels', 'fixtures'] as const;

/** Takes the place of the universe selector while the flicker finder runs. */
export function FlickerHeader({
  viewer,
  flicker,
  mode,
  onChangeMode,
}: ViewerControls & {flicker: FlickerSummary}) {
  const {formatMessage} = useIntl();
  const describeUniverse = useDescribeUniverse();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeFinder() {
    viewer.stopFlickerFinder();
    onChangeMode('channels');
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={ThunderboltOutlined}
          iconColor="accent"
          title={formatMessage(messages.flickerFinder)}
          subtitle={formatMessage(messages.watchingSince, {
            universe: describeUniverse(viewer.target),
            time: formatClockTime(flicker.startedAtMs),
          })}
          accessory={
            <IconButton
              icon={CloseOutlined}
              label={formatMessage(messages.closeFinder)}
              onPress={
                hasFindings(flicker) ? () => setIsConfirming(true) : closeFinder
              }
            />
          }
        />
      </RowGroup>
      <SegmentedControl
        label={formatMessage(messages.view)}
        options={MODES.map(value => ({
          value,
          label: formatMessage(messages[value]),
        }))}
        value={mode}
        onChange={onChangeMode}
      />
      {isConfirming && (
        <DiscardLogSheet
          onDiscard={closeFinder}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
