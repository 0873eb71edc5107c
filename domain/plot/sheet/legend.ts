import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import {sortNaturally} from '../../text/naturalOrder';
import {formatLength} from '../../units/length';
import {CABLE_DEFINITIONS} from '../cableTypes';
import {createSampleSymbol, drawSample} from '../drawing/drawThumbnail';
import {
  createCable,
  createRun,
  isCable,
  isRun,
  isSymbol,
  type PlotElement,
} from '../elements';
import {ORIGIN} from '../geometry/point';
import {getCableLengthMeters, getRunLengthMeters} from '../loads';
import {formatWatts, joinTexts} from '../loadText';
import {isRigging, RUN_PROFILES} from '../runProfiles';
import {DEFAULT_METERS_PER_UNIT, isToScale} from '../scale';
import type {Scene} from '../Scene';
import {getSymbolProperties, isConventional} from '../symbolProperties';
import {getSymbolDefinition} from '../symbols/catalog';
import {createRow, createSection, type Block, type Column} from './Block';

const SAMPLE_END = {x: 1 / DEFAULT_METERS_PER_UNIT, y: 0};
const SAMPLE_PEN_SCALE = 0.6;
/** In font sizes per meter. */
const MAX_SAMPLE_SCALE = 8;

interface LegendEntry {
  sample: PlotElement;
  name: string;
  details: string;
  count: number;
}

function listSymbolEntries(
  {context}: Scene,
  elements: PlotElement[],
): LegendEntry[] {
  const items = elements
    .filter(isSymbol)
    .filter(({symbolId}) => getSymbolDefinition(symbolId).category !== 'set')
    .map(symbol => {
      const {entry, typeName, modeName, powerWatts} = getSymbolProperties(
        symbol,
        context,
      );
      return {
        symbolId: symbol.symbolId,
        name: typeName,
        details: joinTexts([
          !(entry && isConventional(entry)) && modeName,
          powerWatts !== null && formatWatts(powerWatts),
        ]),
      };
    });
  const groups = Object.values(groupBy(items, item => JSON.stringify(item)));
  return sortBy(
    sortNaturally(groups, ([{name}]) => name),
    ([{symbolId}]) => !getSymbolDefinition(symbolId).isFixture,
  ).map(group => ({
    ...group[0],
    sample: createSampleSymbol(group[0].symbolId, context),
    count: group.length,
  }));
}

function listLineEntries(
  {plot, context}: Scene,
  elements: PlotElement[],
): LegendEntry[] {
  const formatTotal = (meters: number) =>
    isToScale(plot) ? `${formatLength(meters, context.lengthUnit)} in all` : '';
  const riggingRuns = elements.filter(isRun).filter(isRigging);
  return [
    ...Object.values(groupBy(riggingRuns, run => run.profileId)).map(runs => ({
      sample: createRun({
        profileId: runs[0].profileId,
        points: [ORIGIN, SAMPLE_END],
      }),
      name: RUN_PROFILES[runs[0].profileId].name,
      details: formatTotal(sumBy(runs, run => getRunLengthMeters(plot, run))),
      count: runs.length,
    })),
    ...Object.values(
      groupBy(elements.filter(isCable), cable => cable.cableType),
    ).map(cables => ({
      sample: createCable({
        cableType: cables[0].cableType,
        route: 'straight',
        points: [ORIGIN, SAMPLE_END],
      }),
      name: CABLE_DEFINITIONS[cables[0].cableType].name,
      details: formatTotal(
        sumBy(cables, cable => getCableLengthMeters(plot, cable)),
      ),
      count: cables.length,
    })),
  ];
}

/** Counts the equipment on the visible layers. */
export function listLegendEntries(scene: Scene): LegendEntry[] {
  const elements = scene.figures.map(figure => figure.element);
  return [
    ...listSymbolEntries(scene, elements),
    ...listLineEntries(scene, elements),
  ];
}

export function createLegend(scene: Scene, column: Column): Block[] {
  const rows = listLegendEntries(scene).map(({sample, name, details, count}) =>
    createRow(column, {
      paragraphs: [
        {text: name},
        {text: details, ink: 'structure', sizeFactor: 0.85},
      ],
      value: String(count),
      drawIcon: frame =>
        drawSample(sample, scene.context, {
          frame,
          penScale: sample.type === 'cable' ? 1 : SAMPLE_PEN_SCALE,
          maxPointsPerMeter: MAX_SAMPLE_SCALE * column.fontSize,
        }),
    }),
  );
  return createSection(column, 'Legend', rows);
}
