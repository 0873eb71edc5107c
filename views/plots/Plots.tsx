import BorderOutlined from '@ant-design/icons-svg/es/asn/BorderOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import ImportOutlined from '@ant-design/icons-svg/es/asn/ImportOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import ScanOutlined from '@ant-design/icons-svg/es/asn/ScanOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {plotMessages} from '../../components/plot/messages';
import {NewPlotSheet} from '../../components/plot/NewPlotSheet';
import {useValueWhileVisible} from '../../components/plot/useValueWhileVisible';
import {ActionSheet} from '../../components/sheets/ActionSheet';
import {StateView} from '../../components/states/StateView';
import type {PlotKind} from '../../domain/plot/records';
import {useNavigation} from '../../helpers/navigation';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useImportFile} from '../../helpers/usePickFiles';
import {useSettingsButton} from '../../helpers/useSettingsButton';
import {useTopBar} from '../../helpers/useTopBar';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectListedPlots} from '../../store/plots/selectors';
import {selectCurrentShow} from '../../store/records/selectors';
import {messages} from './messages';
import {PlotBrowser} from './PlotBrowser';

function RoomSheet({
  onTypeSize,
  onClose,
}: {
  onTypeSize: () => void;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const {roomScanner} = useServices();
  const {openScreen} = useNavigation();
  const importFile = useImportFile();
  const routes = [
    {
      name: 'scan',
      icon: ScanOutlined,
      onPress: () => openScreen('RoomCapture'),
    },
    {name: 'importScan', icon: ImportOutlined, onPress: importFile},
    {name: 'typeRoom', icon: BorderOutlined, onPress: onTypeSize},
  ] as const;
  const actions = routes
    .filter(({name}) => name !== 'scan' || roomScanner.isSupported())
    .map(({name, ...action}) => ({
      ...action,
      label: formatMessage(messages[name]),
      description: formatMessage(messages[`${name}Description`]),
    }));
  return (
    <ActionSheet
      title={formatMessage(messages.roomScan)}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function Plots() {
  const {formatMessage} = useIntl();
  const guard = useEntitlementGuard();
  const plots = useValueWhileVisible(useAppSelector(selectListedPlots));
  const currentShow = useAppSelector(selectCurrentShow);
  const [kind, setKind] = useState<PlotKind | null>(null);
  const [sheet, setSheet] = useState<'new' | 'room' | 'roomSize' | null>(null);
  const closeSheet = () => setSheet(null);
  useTopBar({
    title: formatMessage(messages.title),
    rightButtons: [useSettingsButton()],
  });

  return (
    <>
      {plots.length > 0 ? (
        <PlotBrowser plots={plots} kind={kind} onChangeKind={setKind} />
      ) : (
        <StateView
          icon={GatewayOutlined}
          title={formatMessage(messages.emptyTitle)}
          message={formatMessage(messages.emptyMessage)}
        />
      )}
      <BottomBar>
        <Button
          icon={ScanOutlined}
          label={formatMessage(messages.roomScan)}
          onPress={guard(() => setSheet('room'))}
        />
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(plotMessages.newPlot)}
          onPress={guard(() => setSheet('new'))}
        />
      </BottomBar>
      {sheet === 'room' && (
        <RoomSheet
          onTypeSize={() => setSheet('roomSize')}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'new' || sheet === 'roomSize') && (
        <NewPlotSheet
          showId={currentShow?.id ?? null}
          initialKind={kind ?? undefined}
          focusesRoomSize={sheet === 'roomSize'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
