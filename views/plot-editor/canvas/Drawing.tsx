import {useLayoutEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {DrawListSvg} from '../../../components/plot/DrawListSvg';
import {usePalette} from '../../../components/plot/usePalette';
import type {Observable} from '../../../domain/events/Observable';
import {drawOverlay} from '../../../domain/plot/drawing/drawOverlay';
import {cullScene, drawScreen} from '../../../domain/plot/drawing/drawScreen';
import {createBounds, expandBounds} from '../../../domain/plot/geometry/bounds';
import {listChangedElements} from '../../../domain/plot/plotIndex';
import type {Preview} from '../../../domain/plot/Preview';
import type {Plot} from '../../../domain/plot/records';
import type {Scene} from '../../../domain/plot/Scene';
import {useObservable} from '../../../helpers/useObservable';
import type {EditorProps} from '../Editor';
import {OVERSCAN} from './frameStyles';

export interface DrawingProps extends EditorProps {
  dragPreview: Observable<Preview | null>;
}

/** Returns scene without what a drag is moving. It stays the same object throughout that drag. */
function useStaticScene(scene: Scene, previewPlot: Plot = scene.plot): Scene {
  const movingIdsJson = JSON.stringify(
    listChangedElements(scene.plot, previewPlot).map(({id}) => id),
  );
  const isBackgroundMoving = previewPlot.background !== scene.plot.background;
  return useMemo(() => {
    const movingIds = new Set<string>(JSON.parse(movingIdsJson));
    return {
      ...scene,
      plot: isBackgroundMoving ? {...scene.plot, background: null} : scene.plot,
      figures:
        movingIds.size > 0
          ? scene.figures.filter(({element}) => !movingIds.has(element.id))
          : scene.figures,
    };
  }, [isBackgroundMoving, movingIdsJson, scene]);
}

/** Two SVGs: the plot, and above it the little that changes during a drag. */
export function Drawing({editor, dragPreview}: DrawingProps) {
  const {scene, selectedIds, labelsRef} = editor;
  const {viewport, visibleArea, size} = editor.camera;
  const palette = usePalette('background', {
    hasImage: scene.plot.background !== null,
  });
  const preview = {
    ...useObservable(editor.toolPreview),
    ...useObservable(dragPreview),
  };
  const staticScene = useStaticScene(scene, preview.plot);

  const area = useMemo(() => createBounds({x: 0, y: 0, ...size}), [size]);
  const overscanArea = useMemo(() => expandBounds(area, OVERSCAN), [area]);
  const visibleScene = useMemo(
    () => cullScene(scene, visibleArea),
    [scene, visibleArea],
  );
  const {drawList, labels} = useMemo(
    () => drawScreen(staticScene, {viewport, visibleArea, overscan: OVERSCAN}),
    [staticScene, viewport, visibleArea],
  );
  const overlay = drawOverlay(visibleScene, {
    preview,
    selectedIds,
    viewport,
    area: expandBounds(visibleArea, OVERSCAN / viewport.zoom),
    labels,
    hasHandles: editor.toolName === 'select' || editor.toolName === 'symbol',
  });

  useLayoutEffect(() => {
    labelsRef.current = labels;
  }, [labels, labelsRef]);

  return (
    <>
      <DrawListSvg drawList={drawList} palette={palette} area={overscanArea} />
      {(overlay.image || overlay.groups.length > 0) && (
        <View style={styles.overlay}>
          <DrawListSvg drawList={overlay} palette={palette} area={area} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', left: OVERSCAN, top: OVERSCAN},
});
