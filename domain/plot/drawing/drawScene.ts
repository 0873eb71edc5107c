import compact from 'lodash-es/compact';
import {createBounds, getSize} from '../geometry/bounds';
import {toOutputBounds, type Viewport} from '../geometry/viewport';
import type {Plot} from '../records';
import type {Scene} from '../Scene';
import {getSymbolDefinition} from '../symbols/catalog';
import {drawFigures, type FigureStyle} from './drawFigures';
import {drawLabels} from './drawLabels';
import {mergeDrawLists, type DrawImage, type DrawList} from './DrawList';
import type {Label} from './Label';
import {
  createLabelPlacer,
  sortLabels,
  type LabelLayout,
  type PlacedLabel,
} from './layoutLabels';

/** Labels may lie over a symbol that is larger than this both ways, such as an overhead frame. */
const MAX_OBSTACLE_METERS = 1.2;
/** In output points. It bounds the work of marking an obstacle. */
const MAX_OBSTACLE_SIZE = 2000;

export interface SceneStyle extends FigureStyle {
  fontSize: number;
}

export function getBackgroundImage(
  {background, backgroundFilePath}: Plot,
  viewport: Viewport,
): DrawImage | undefined {
  return background && backgroundFilePath
    ? {
        filePath: backgroundFilePath,
        bounds: toOutputBounds(viewport, createBounds(background)),
        opacity: background.opacity,
      }
    : undefined;
}

export function getLabelLayout(scene: Scene, style: SceneStyle): LabelLayout {
  const obstacles = scene.figures
    .filter(({element, bounds}) => {
      const {width, height} = getSize(bounds);
      return (
        element.type === 'symbol' &&
        getSymbolDefinition(element.symbolId).category !== 'set' &&
        Math.min(width, height) * scene.metersPerUnit < MAX_OBSTACLE_METERS &&
        Math.max(width, height) * style.viewport.zoom < MAX_OBSTACLE_SIZE
      );
    })
    .map(figure => toOutputBounds(style.viewport, figure.bounds));
  return {...style, obstacles};
}

export function placeLabels(
  scene: Scene,
  labels: readonly Label[],
  style: SceneStyle,
): PlacedLabel[] {
  const placeLabel = createLabelPlacer(
    labels.every(label => label.placement === 'fixed')
      ? {...style, obstacles: []}
      : getLabelLayout(scene, style),
  );
  return compact(sortLabels(labels).map(placeLabel));
}

export function drawScene(
  scene: Scene,
  labels: readonly PlacedLabel[],
  style: FigureStyle,
): DrawList {
  return mergeDrawLists([
    {
      image: getBackgroundImage(scene.plot, style.viewport),
      groups: [drawFigures(scene, style)],
      texts: [],
    },
    drawLabels(labels, style.penScale),
  ]);
}
