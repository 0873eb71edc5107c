import {useIntl} from 'react-intl';
import {PlotThumbnail} from '../../../components/plot/PlotThumbnail';
import {Text} from '../../../components/Text';
import {PLOT_ASPECT_RATIO} from '../../../domain/scout/blocks';
import type {BlockOfKind} from '../../../domain/scout/records';
import {useNavigation} from '../../../helpers/navigation';
import {useAppSelector} from '../../../store/hooks';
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
  const name = plot?.name ?? props.block.body;
  return (
    <PictureCard
      {...props}
      name={name}
      aspectRatio={PLOT_ASPECT_RATIO}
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
