import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {List} from '../../../components/List';
import {PlotThumbnail} from '../../../components/plot/PlotThumbnail';
import {useOpenNewPlot} from '../../../components/plot/useOpenNewPlot';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/sheets/Sheet';
import {StateView} from '../../../components/states/StateView';
import {
  createPlot,
  LABEL_PRESETS,
  type Plot,
} from '../../../domain/plot/records';
import {PLOT_ASPECT_RATIO} from '../../../domain/scout/blocks';
import type {TabReference} from '../../../domain/scout/scouts';
import {spacing} from '../../../helpers/tokens';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectListedPlots} from '../../../store/plots/selectors';
import {selectRecord} from '../../../store/records/selectors';
import {addBlock} from '../../../store/scouts/blockThunks';
import {messages} from './messages';

export function PlotLinkSheet({
  tab,
  onClose,
}: {
  tab: TabReference;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const plots = useAppSelector(selectListedPlots);
  const title = useAppSelector(
    state => selectRecord(state, 'scouts', tab.scoutId)?.title,
  );
  const openNewPlot = useOpenNewPlot();

  function linkPlot(plot: Plot) {
    onClose();
    dispatch(addBlock(tab, {kind: 'plot', plotId: plot.id, body: plot.name}));
  }

  function createOverhead() {
    const plot = createPlot({
      name: formatMessage(messages.overheadName, {title}),
      labelFields: LABEL_PRESETS.film,
    });
    openNewPlot(plot);
    linkPlot(plot);
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(messages.choosePlot)}
      footer={
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.newOverhead)}
          onPress={createOverhead}
        />
      }
      onClose={onClose}>
      {plots.length === 0 ? (
        <StateView
          icon={GatewayOutlined}
          title={formatMessage(messages.noPlotsTitle)}
          message={formatMessage(messages.noPlotsMessage)}
        />
      ) : (
        <List
          data={plots}
          keyExtractor={plot => plot.id}
          renderItem={({item: plot}) => (
            <Row
              title={plot.name}
              leading={
                <View aria-hidden style={styles.thumbnail}>
                  <PlotThumbnail plot={plot} />
                </View>
              }
              onPress={() => linkPlot(plot)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 104,
    aspectRatio: PLOT_ASPECT_RATIO,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
});
