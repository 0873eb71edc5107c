import CaretRightOutlined from '@ant-design/icons-svg/es/asn/CaretRightOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import PauseOutlined from '@ant-design/icons-svg/es/asn/PauseOutlined';
import ThunderboltOutlined from '@ant-design/icons-svg/es/asn/ThunderboltOutlined';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {messages} from './messages';
import {useIsFinderRunning, useViewerState} from './useViewerState';
import type {ViewerControls} from './ViewerControls';

export function ViewerActions({
  viewer,
  onChangeMode,
  onOpenSheet,
}: ViewerControls) {
  const {formatMessage} = useIntl();
  const isFinderRunning = useIsFinderRunning(viewer);
  const isPaused = useViewerState(viewer, 'isPaused');
  const hasNoSource = useViewerState(viewer, 'hasNoSource');

  function startFinder() {
    viewer.startFlickerFinder();
    onChangeMode('flicker');
  }

  return (
    <BottomBar>
      {isFinderRunning ? (
        <Button
          icon={ExportOutlined}
          label={formatMessage(messages.exportLog)}
          onPress={() => onOpenSheet('flickerLog')}
        />
      ) : (
        <Button
          icon={ThunderboltOutlined}
          label={formatMessage(messages.findFlicker)}
          isDisabled={hasNoSource}
          onPress={startFinder}
        />
      )}
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? CaretRightOutlined : PauseOutlined}
        label={formatMessage(isPaused ? messages.resume : messages.pause)}
        isDisabled={hasNoSource && !isPaused}
        onPress={() => viewer.setPaused(!isPaused)}
      />
    </BottomBar>
  );
}
