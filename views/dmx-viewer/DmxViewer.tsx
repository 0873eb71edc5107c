import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {NetworkGuard} from '../../components/states/NetworkGuard';
import type {NetworkUniverse} from '../../domain/network/universes';
import {createViewer} from '../../domain/network/viewer/Viewer';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useObservable} from '../../helpers/useObservable';
import {useTopBar, type TopBarAction} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectLastViewedUniverse,
  universeViewed,
} from '../../store/network/slice';
import {selectSettings, settingsChanged} from '../../store/settings';
import {DiscardLogSheet} from './DiscardLogSheet';
import {LiveViewer} from './LiveViewer';
import {messages} from './messages';
import {useViewerState} from './useViewerState';
import type {SheetName, ViewerMode} from './ViewerControls';
import {ViewerSheets} from './ViewerSheets';

export function DmxViewer(props: ScreenProps['DmxViewer']) {
  const {formatMessage} = useIntl();
  const services = useServices();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const isPercent = useAppSelector(selectSettings).levelDisplay === 'percent';
  const lastViewed = useAppSelector(selectLastViewedUniverse);
  const [{protocol, universe}, setTarget] = useState(
    props.universe === undefined
      ? lastViewed
      : {protocol: props.protocol ?? 'sacn', universe: props.universe},
  );
  const [mode, setMode] = useState<ViewerMode>('channels');
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  // The viewer lives above the guard, so a flicker log survives a Wi-Fi dropout.
  const viewer = useMemo(
    () => createViewer(services, {protocol, universe}),
    [protocol, services, universe],
  );
  const isPaused = useViewerState(viewer, 'isPaused');
  const hasFlickerLog = useViewerState(viewer, 'hasFlickerLog');
  const isOnline = useObservable(services.showNetwork.activeInterface) !== null;

  const buttons: TopBarAction[] = [
    {
      icon: isPercent ? 'number' : 'percent',
      label: formatMessage(
        isPercent ? messages.showDecimal : messages.showPercent,
      ),
      onPress: () =>
        dispatch(
          settingsChanged({levelDisplay: isPercent ? 'decimal' : 'percent'}),
        ),
    },
    {
      icon: 'more',
      label: formatMessage(commonMessages.more),
      onPress: () => setSheetName('menu'),
    },
  ];
  useTopBar({
    title: formatMessage(messages.title),
    subtitle: isPaused ? formatMessage(messages.paused) : undefined,
    rightButtons: isOnline ? buttons : [],
    onBack: hasFlickerLog ? () => setIsConfirmingExit(true) : undefined,
  });

  function changeUniverse(target: NetworkUniverse) {
    if (mode === 'flicker') {
      setMode('channels');
    }
    setTarget(target);
    dispatch(universeViewed(target));
  }

  const controls = {
    viewer,
    mode,
    onChangeMode: setMode,
    onChangeUniverse: changeUniverse,
    onOpenSheet: setSheetName,
  };
  return (
    <>
      <NetworkGuard outcome={formatMessage(messages.offlineOutcome)}>
        <LiveViewer {...controls} />
        <ViewerSheets
          {...controls}
          sheetName={sheetName}
          onClose={() => setSheetName(null)}
        />
      </NetworkGuard>
      {isConfirmingExit && (
        <DiscardLogSheet
          action="close"
          onDiscard={closeScreen}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </>
  );
}
