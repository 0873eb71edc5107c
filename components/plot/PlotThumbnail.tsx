import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  drawLabeledThumbnail,
  drawThumbnail,
} from '../../domain/plot/drawing/drawThumbnail';
import {createBounds, expandBounds} from '../../domain/plot/geometry/bounds';
import type {Plot} from '../../domain/plot/records';
import {createScene} from '../../domain/plot/Scene';
import {spacing} from '../../helpers/tokens';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useAppSelector} from '../../store/hooks';
import {selectPlotContext} from '../../store/plots/selectors';
import {Icon} from '../icons/Icon';
import {DrawListSvg} from './DrawListSvg';
import {usePalette} from './usePalette';
import {useValueWhileVisible} from './useValueWhileVisible';

interface PlotThumbnailProps {
  plot: Plot;
  hasLabels?: boolean;
  /** The height of a caption that covers the lower edge. */
  bottomInset?: number;
}

/** Fills its parent with a thumbnail of the plot. */
export function PlotThumbnail({
  plot: latestPlot,
  hasLabels,
  bottomInset = 0,
}: PlotThumbnailProps) {
  const plot = useValueWhileVisible(latestPlot);
  const context = useValueWhileVisible(useAppSelector(selectPlotContext));
  const palette = usePalette('surface', {hasImage: plot.background !== null});
  const {width, height, onLayout} = useLayoutSize();

  const thumbnail = useMemo(() => {
    if (height <= bottomInset + 2 * spacing.sm) {
      return null;
    }
    const scene = createScene(plot, context);
    const area = createBounds({x: 0, y: 0, width, height});
    const drawList = hasLabels
      ? drawLabeledThumbnail(scene, {width, height})
      : drawThumbnail(
          scene,
          expandBounds({...area, bottom: height - bottomInset}, -spacing.sm),
        );
    return {area, drawList};
  }, [bottomInset, context, hasLabels, height, plot, width]);

  return (
    <View
      onLayout={onLayout}
      style={[StyleSheet.absoluteFill, {backgroundColor: palette.paper}]}>
      {thumbnail && <DrawListSvg {...thumbnail} palette={palette} />}
      {plot.elements.length === 0 && !plot.background && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.placeholder,
            {bottom: bottomInset},
          ]}>
          <Icon icon={GatewayOutlined} size={40} color="textMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});
