import compact from 'lodash-es/compact';
import minBy from 'lodash-es/minBy';
import partition from 'lodash-es/partition';
import {breakLines} from '../../text/lineBreaking';
import {formatLength} from '../../units/length';
import {isCrossStageRun} from '../edits/fillRun';
import {getRunEnds} from '../edits/reshapeRun';
import {getCenterline, getRunWidthUnits} from '../elementGeometry';
import {
  getElementOrigin,
  type CableElement,
  type LabelElement,
  type LabelSize,
  type RunElement,
} from '../elements';
import {clampToBounds} from '../geometry/bounds';
import {getPose, projectPoint} from '../geometry/centerline';
import {addPoints, movePoint, type Point} from '../geometry/point';
import {getCableLengthMeters, getRunLengthMeters, getRunLoad} from '../loads';
import {formatRunLoad, joinTexts} from '../loadText';
import {isRigging, RUN_PROFILES, type RunProfileId} from '../runProfiles';
import {isToScale} from '../scale';
import type {Figure, Scene} from '../Scene';
import {DOWN, getAxisDirection, UP, type Label} from './Label';
import {getCableInk} from './lineShapes';
import {createSymbolLabels} from './symbolLabels';
import {estimateTextWidth} from './text';

const SIZE_FACTORS: Record<LabelSize, number> = {
  small: 1,
  medium: 1.3,
  large: 2,
};
const MAX_LINE_WIDTH_EMS = 22;
const POSITION_SIZE_FACTOR = 1.2;
const DEFAULT_RUN_TEXTS: Partial<Record<RunProfileId, string>> = {
  centerLine: 'CL',
  plasterLine: 'PL',
};

function listRunTexts({plot, context}: Scene, run: RunElement): string[] {
  const {mount} = RUN_PROFILES[run.profileId];
  const {lengthUnit} = context;
  const hasLength =
    run.profileId === 'dimension' ||
    (mount && plot.labelFields.includes('runLength'));
  const hasWeight =
    mount === 'rigging' && plot.labelFields.includes('runWeight');
  return compact([
    run.text || DEFAULT_RUN_TEXTS[run.profileId],
    isToScale(plot) &&
      hasLength &&
      formatLength(getRunLengthMeters(plot, run), lengthUnit),
    run.trimMeters !== undefined &&
      `Trim ${formatLength(run.trimMeters, lengthUnit)}`,
    isToScale(plot) &&
      hasWeight &&
      formatRunLoad(getRunLoad(plot, run, context), lengthUnit),
  ]);
}

function createRunLabel(scene: Scene, run: RunElement): Label {
  const texts = listRunTexts(scene, run);
  // Under a side position, one long line would reach past the edge of the plot.
  const lineTexts =
    isRigging(run) && !isCrossStageRun(run) ? texts : [joinTexts(texts)];
  const label = {
    elementId: run.id,
    lines: lineTexts.map(text => ({text, ink: 'structure' as const})),
  };
  const centerline = getCenterline(run);
  const middle = getPose(centerline, centerline.length / 2);
  const halfWidth = getRunWidthUnits(run, scene.metersPerUnit) / 2;
  if (isRigging(run)) {
    const lowerLeftEnd = minBy(getRunEnds(run), ({x, y}) => x - y)!;
    // Under the end of a run that descends, the label would cover it.
    const isAbove = middle.y > lowerLeftEnd.y + halfWidth;
    return {
      ...label,
      anchor: movePoint(lowerLeftEnd, isAbove ? -90 : 90, halfWidth),
      direction: isAbove ? UP : DOWN,
      placement: 'distant',
      isLeftAligned: isCrossStageRun(run),
      sizeFactor: POSITION_SIZE_FACTOR,
    };
  }
  if (run.profileId in DEFAULT_RUN_TEXTS) {
    const end = getPose(centerline, centerline.length);
    return {
      ...label,
      anchor: end,
      direction: getAxisDirection(end.directionDeg),
      placement: 'adjacent',
    };
  }
  return {
    ...label,
    anchor: movePoint(middle, middle.directionDeg - 90, halfWidth),
    direction: getAxisDirection(middle.directionDeg - 90),
    placement: 'adjacent',
  };
}

function createCableLabel({plot, context}: Scene, cable: CableElement): Label {
  const centerline = getCenterline(cable);
  const hasLength = isToScale(plot) && plot.labelFields.includes('cableLength');
  const text = joinTexts([
    cable.text,
    hasLength &&
      formatLength(getCableLengthMeters(plot, cable), context.lengthUnit),
  ]);
  const middle = getPose(centerline, centerline.length / 2);
  return {
    elementId: cable.id,
    lines: [{text, ink: getCableInk(cable.cableType)}],
    anchor: middle,
    direction: getAxisDirection(middle.directionDeg - 90),
    placement: 'adjacent',
  };
}

function createFreeLabel(label: LabelElement): Label {
  const texts = breakLines(label.text, {
    maxWidth: MAX_LINE_WIDTH_EMS,
    measureWidth: text => estimateTextWidth(text, 1),
  });
  return {
    elementId: label.id,
    lines: texts.map(text => ({
      text,
      ink: 'primary',
      isBold: label.size === 'large',
    })),
    anchor: label,
    direction: DOWN,
    placement: 'fixed',
    sizeFactor: SIZE_FACTORS[label.size],
  };
}

function createDefaultLabels(scene: Scene, {element, bounds}: Figure): Label[] {
  switch (element.type) {
    case 'symbol':
      return createSymbolLabels(scene, element, bounds);
    case 'run':
      return [createRunLabel(scene, element)];
    case 'cable':
      return [createCableLabel(scene, element)];
    case 'label':
      return [createFreeLabel(element)];
  }
}

function getLeaderStart({element, bounds}: Figure, anchor: Point): Point {
  if ('points' in element) {
    const centerline = getCenterline(element);
    return getPose(centerline, projectPoint(centerline, anchor).offset);
  }
  return clampToBounds(bounds, anchor);
}

/** A moved label gathers every line outside the body into one stack with a leader. */
export function createElementLabels(scene: Scene, figure: Figure): Label[] {
  const {element} = figure;
  const labels = createDefaultLabels(scene, figure).filter(label =>
    label.lines.some(line => line.text),
  );
  const [bodyLabels, outerLabels] = partition(labels, label => label.bodyWidth);
  if (!element.labelOffset || outerLabels.length === 0) {
    return labels;
  }
  const anchor = addPoints(getElementOrigin(element), element.labelOffset);
  return [
    ...bodyLabels,
    {
      elementId: element.id,
      lines: outerLabels.flatMap(label => label.lines),
      anchor,
      direction: DOWN,
      placement: 'fixed',
      sizeFactor: outerLabels[0].sizeFactor,
      leaderStart: getLeaderStart(figure, anchor),
    },
  ];
}
