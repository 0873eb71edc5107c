import AppstoreOutlined from '@ant-design/icons-svg/es/asn/AppstoreOutlined';
import CopyOutlined from '@ant-design/icons-svg/es/asn/CopyOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import LinkOutlined from '@ant-design/icons-svg/es/asn/LinkOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useWindowDimensions} from 'react-native';
import {isSymbol} from '../../domain/plot/elements';
import {joinTexts} from '../../domain/plot/loadText';
import {setPlotShow} from '../../domain/plot/patchLinks';
import type {Plot} from '../../domain/plot/records';
import {createRecordFields} from '../../domain/records/StoredRecord';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useShowToast} from '../../helpers/toast';
import {spacing} from '../../helpers/tokens';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectPlotContext} from '../../store/plots/selectors';
import {deleteRecords, saveRecords} from '../../store/records/thunks';
import {NameSheet} from '../forms/NameSheet';
import {SelectSheet} from '../forms/SelectField';
import {PictureTile} from '../PictureTile';
import {plotMessages} from './messages';
import {useKindOptions, useShowOptions} from './plotOptions';
import {PlotThumbnail} from './PlotThumbnail';

const CAPTION_TEXT_HEIGHT = 36;

export function PlotTile({plot}: {plot: Plot}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {fontScale} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const guard = useEntitlementGuard();
  const context = useAppSelector(selectPlotContext);
  const kindOptions = useKindOptions();
  const showOptions = useShowOptions();
  const [sheet, setSheet] = useState<'rename' | 'show' | 'kind' | null>(null);
  const closeSheet = () => setSheet(null);
  const savePlot = (changes: Partial<Plot>) =>
    dispatch(saveRecords({plots: [{...plot, ...changes}]}));
  const {name} = plot;

  function attachPlot(showId: string | null) {
    showToast({
      message: formatMessage(
        showId ? plotMessages.attached : plotMessages.detached,
        {name, showName: context.shows[showId ?? '']?.name},
      ),
      onUndo: savePlot(setPlotShow(plot, showId, context)),
    });
  }

  function deletePlot() {
    showToast({
      message: formatMessage(commonMessages.deleted, {name}),
      onUndo: dispatch(deleteRecords({plots: [plot]})),
    });
  }

  const duplicatePlot = guard(() =>
    showToast({
      message: formatMessage(plotMessages.duplicated, {name}),
      onUndo: savePlot({
        ...createRecordFields(),
        name: formatMessage(plotMessages.copyName, {name}),
      }),
    }),
  );

  return (
    <>
      <PictureTile
        title={name}
        caption={joinTexts([
          formatMessage(plotMessages[plot.kind]),
          formatMessage(plotMessages.symbolCount, {
            count: plot.elements.filter(isSymbol).length,
          }),
          context.shows[plot.showId ?? '']?.name,
        ])}
        onPress={() => openScreen('PlotEditor', {plotId: plot.id})}
        actions={[
          {
            label: formatMessage(commonMessages.rename),
            icon: EditOutlined,
            onPress: () => setSheet('rename'),
          },
          {
            label: formatMessage(commonMessages.duplicate),
            icon: CopyOutlined,
            onPress: duplicatePlot,
          },
          {
            label: formatMessage(plotMessages.attach),
            icon: LinkOutlined,
            onPress: () => setSheet('show'),
          },
          {
            label: formatMessage(plotMessages.changeKind),
            icon: AppstoreOutlined,
            onPress: () => setSheet('kind'),
          },
          {
            label: formatMessage(commonMessages.delete),
            icon: DeleteOutlined,
            isDestructive: true,
            onPress: deletePlot,
          },
        ]}>
        <PlotThumbnail
          plot={plot}
          bottomInset={CAPTION_TEXT_HEIGHT * fontScale + 2 * spacing.sm}
        />
      </PictureTile>
      {sheet === 'rename' && (
        <NameSheet
          title={formatMessage(commonMessages.rename)}
          initialName={name}
          onSubmit={newName => savePlot({name: newName})}
          onClose={closeSheet}
        />
      )}
      {sheet === 'show' && (
        <SelectSheet
          label={formatMessage(plotMessages.attach)}
          options={showOptions}
          value={plot.showId}
          onChange={attachPlot}
          onClose={closeSheet}
        />
      )}
      {sheet === 'kind' && (
        <SelectSheet
          label={formatMessage(plotMessages.kind)}
          options={kindOptions}
          value={plot.kind}
          onChange={kind => savePlot({kind})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
