import findLast from 'lodash-es/findLast';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PermissionGuard} from '../../../components/states/PermissionGuard';
import {isMediaBlock} from '../../../domain/scout/blocks';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useKeepAwake} from '../../../helpers/useKeepAwake';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {selectTabBlocks} from '../../../store/scouts/selectors';
import {DarkBackdrop} from '../DarkBackdrop';
import {CameraPanel} from './CameraPanel';
import {messages} from './messages';
import {Shutter} from './Shutter';
import {useCapture} from './useCapture';
import {Viewfinder} from './Viewfinder';

export function ScoutCamera({
  scoutId,
  tabId,
  mode: initialMode,
}: ScoutsScreenProps['ScoutCamera']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const {width, height} = useWindowDimensions();
  const tab = {scoutId, tabId};
  const tabName = useAppSelector(
    state =>
      selectRecord(state, 'scouts', scoutId)?.tabs.find(({id}) => id === tabId)
        ?.name,
  );
  const capture = useCapture(tab);
  const addedBlocks = useAppSelector(state =>
    selectTabBlocks(state, tab),
  ).filter(({id}) => capture.addedIds.includes(id));
  const [mode, setMode] = useState(initialMode);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  useKeepAwake();

  async function closeCamera() {
    await capture.stopVideo();
    await closeScreen();
  }

  useTopBar({
    title: formatMessage(messages.title),
    subtitle:
      tabName &&
      formatMessage(messages.subtitle, {
        count: addedBlocks.length,
        tab: tabName,
      }),
    leftButton: {
      icon: 'close',
      label: formatMessage(commonMessages.close),
      onPress: closeCamera,
    },
    onBack: closeCamera,
  });

  return (
    <DarkBackdrop>
      <PermissionGuard permission="camera">
        <View style={[styles.fill, width > height && styles.row]}>
          <Viewfinder
            ref={capture.cameraRef}
            mode={mode}
            isActive={capture.isCameraActive}
            isTorchOn={isTorchOn}
            isDimmed={capture.activity === 'photo'}
            onReadyChange={setIsCameraReady}
          />
          <CameraPanel
            mode={mode}
            isRecording={capture.activity === 'video'}
            isTorchOn={isTorchOn}
            isLandscape={width > height}
            lastBlock={findLast(addedBlocks, isMediaBlock)}
            shutter={
              <Shutter
                mode={mode}
                capture={capture}
                isCameraReady={isCameraReady}
              />
            }
            onModeChange={setMode}
            onTorchChange={setIsTorchOn}
            onDone={closeCamera}
          />
        </View>
      </PermissionGuard>
    </DarkBackdrop>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
});
