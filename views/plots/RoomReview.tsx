import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {RowGroup} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {PlotThumbnail} from '../../components/plot/PlotThumbnail';
import {ValueRow} from '../../components/Row';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {isRun, isSymbol} from '../../domain/plot/elements';
import {getPointsBounds, getSize} from '../../domain/plot/geometry/bounds';
import type {Plot} from '../../domain/plot/records';
import {getMetersPerUnit} from '../../domain/plot/scale';
import {formatLength} from '../../domain/units/length';
import {useNavigation} from '../../helpers/navigation';
import {CORNER_RADIUS} from '../../helpers/tokens';
import {useEntitlementGuard} from '../../helpers/useEntitlementGuard';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';

/** Shows the plot that a scan would make. Nothing is saved until the user creates it. */
export function RoomReview({plot}: {plot: Plot}) {
  const {formatMessage, formatNumber} = useIntl();
  const {replaceScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const guard = useEntitlementGuard();
  const {lengthUnit} = useAppSelector(selectSettings);
  const walls = plot.elements.filter(isRun);
  const size = getSize(getPointsBounds(walls.flatMap(wall => wall.points)));
  const [width, depth] = [size.width, size.height].map(units =>
    formatLength(units * getMetersPerUnit(plot), lengthUnit),
  );
  const countSymbols = (symbolId: string) =>
    plot.elements
      .filter(isSymbol)
      .filter(symbol => symbol.symbolId === symbolId).length;

  function savePlot() {
    dispatch(saveRecords({plots: [plot]}));
    replaceScreen('PlotEditor', {plotId: plot.id});
  }

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <View style={styles.thumbnail}>
              <PlotThumbnail plot={plot} />
            </View>
          }
          second={
            <>
              <RowGroup>
                <ValueRow
                  label={formatMessage(messages.size)}
                  value={formatMessage(messages.sizeValue, {width, depth})}
                />
                <ValueRow
                  label={formatMessage(messages.walls)}
                  value={formatNumber(walls.length)}
                />
                <ValueRow
                  label={formatMessage(messages.doors)}
                  value={formatNumber(countSymbols('door'))}
                />
                <ValueRow
                  label={formatMessage(messages.windows)}
                  value={formatNumber(countSymbols('window'))}
                />
              </RowGroup>
              <Text variant="caption" color="textMuted">
                {formatMessage(messages.realUnits)}
              </Text>
            </>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          variant="primary"
          label={formatMessage(messages.createPlot)}
          onPress={guard(savePlot)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 4 / 3,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
