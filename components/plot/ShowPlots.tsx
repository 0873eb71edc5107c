import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppSelector} from '../../store/hooks';
import {selectListedPlots} from '../../store/plots/selectors';
import {BottomBar} from '../BottomBar';
import {Button} from '../Button';
import {StateView} from '../states/StateView';
import {plotMessages} from './messages';
import {NewPlotSheet} from './NewPlotSheet';
import {PlotGrid} from './PlotGrid';

/** The plots of one show. It fills its parent and scrolls itself. */
export function ShowPlots({showId}: {showId: string}) {
  const {formatMessage} = useIntl();
  const guard = useEntitlementGuard();
  const plots = useAppSelector(selectListedPlots).filter(
    plot => plot.showId === showId,
  );
  const [isCreating, setIsCreating] = useState(false);
  return (
    <View style={styles.fill}>
      {plots.length > 0 ? (
        <PlotGrid plots={plots} />
      ) : (
        <StateView
          icon={GatewayOutlined}
          title={formatMessage(plotMessages.emptyShowTitle)}
          message={formatMessage(plotMessages.emptyShowMessage)}
        />
      )}
      <BottomBar>
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(plotMessages.newPlot)}
          onPress={guard(() => setIsCreating(true))}
        />
      </BottomBar>
      {isCreating && (
        <NewPlotSheet showId={showId} onClose={() => setIsCreating(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
