import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {PlotThumbnail} from '../../../components/plot/PlotThumbnail';
import {Text} from '../../../components/Text';
import {createScene} from '../../../domain/plot/Scene';
import {PLOT_ASPECT_RATIO} from '../../../domain/scout/blocks';
import {createPlotSurface} from '../../../domain/scout/markup/plotSurface';
import type {BlockOfKind} from '../../../domain/scout/records';
import {useNavigation} from '../../../helpers/navigation';
import {useAppSelector} from '../../../store/hooks';
import {selectPlotContext} from '../../../store/plots/selectors';
import {selectRecord} from '../../../store/records/selectors';
import type {BlockProps} from './BlockHost';
import {messages} from './messages';
import {PictureCard} from './PictureCard';

export function PlotCard(props: BlockProps<BlockOfKind<'plot'>>) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const plot = useAppSelector(state =>
    selectRecord(state, 'plots', props.block.plotId),
  );
  const plotContext = useAppSelector(selectPlotContext);
  const createSurface = useCallback(
    (width: number) =>
      plot ? createPlotSurface(createScene(plot, plotContext), width) : null,
    [plot, plotContext],
  );
  const name = plot?.name ?? props.block.body;
  return (
    <PictureCard
      {...props}
      name={name}
      aspectRatio={PLOT_ASPECT_RATIO}
      createSurface={createSurface}
      caption={
        <Text variant="control" color="barText" numberOfLines={1}>
          {`${formatMessage(messages.plot)} · ${name}`}
        </Text>
      }
      onOpen={plot && (() => openScreen('PlotEditor', {plotId: plot.id}))}>
      {plot ? (
        <PlotThumbnail plot={plot} hasLabels />
      ) : (
        <Text color="textMuted">{formatMessage(messages.missingPlot)}</Text>
      )}
    </PictureCard>
  );
}
