import {useMemo} from 'react';
import {DrawListSvg} from '../../../components/plot/DrawListSvg';
import {usePalette} from '../../../components/plot/usePalette';
import {
  createSampleSymbol,
  drawSample,
} from '../../../domain/plot/drawing/drawThumbnail';
import {createBounds, expandBounds} from '../../../domain/plot/geometry/bounds';
import {useAppSelector} from '../../../store/hooks';
import {selectPlotContext} from '../../../store/plots/selectors';

const MARGIN = 2;
/** A symbol of at least this size fills the thumbnail. */
const FULL_SIZE_METERS = 0.45;

export function SymbolThumbnail({
  symbolId,
  rotationDeg = 0,
  size,
}: {
  symbolId: string;
  rotationDeg?: number;
  size: number;
}) {
  const context = useAppSelector(selectPlotContext);
  const palette = usePalette('surface');
  const thumbnail = useMemo(() => {
    const area = createBounds({x: 0, y: 0, width: size, height: size});
    const style = {
      frame: expandBounds(area, -MARGIN),
      penScale: 1,
      maxPointsPerMeter: size / FULL_SIZE_METERS,
    };
    return {
      area,
      drawList: drawSample(
        {...createSampleSymbol(symbolId, context), rotationDeg},
        context,
        style,
      ),
    };
  }, [context, rotationDeg, size, symbolId]);
  return <DrawListSvg {...thumbnail} palette={palette} />;
}
