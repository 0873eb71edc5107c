import memoize from 'lodash-es/memoize';
import partition from 'lodash-es/partition';
import uniq from 'lodash-es/uniq';
import {
  getMaxValue,
  type ChannelDefinition,
  type FixtureMode,
  type FixtureType,
} from '../fixtures/FixtureType';
import {
  getAttributeGroup,
  isEmitter,
  isSelector,
  isUnnamed,
  type AttributeGroup,
} from './attributeGroups';
import {
  addMissingDimmer,
  findCellDimmers,
  findMultiplierIndexes,
  isVirtual,
  listLeaderIndexes,
  type DefinedChannel,
} from './dimmers';
import {getProtectedSpans, type ValueSpan} from './protectedRanges';

export const DIMMER = 'Dimmer';
/** The name of a dimmer under a master. It rests at full, so that the master alone fades linearly. */
const CELL_DIMMER = 'CellDimmer';

/** One channel of a mode, as the console drives it. */
export interface Parameter {
  /** Index into ModeLayout.parameters, and into a fixture's array of levels. */
  index: number;
  /** The attribute, or CELL_DIMMER. As a key of FixtureLevels it sets every cell. */
  name: string;
  /** The key of FixtureLevels that sets this parameter alone. */
  key: string;
  group: AttributeGroup;
  /** The geometry reference or geometry that holds the channel. */
  cellName: string;
  definition: ChannelDefinition;
  dmxBreak: number;
  /** Slots from 1, most significant byte first. Empty for a virtual channel. */
  offsets: number[];
  maxValue: number;
  isSnap: boolean;
  isEmitter: boolean;
  protectedSpans: ValueSpan[];
  /** The virtual parameters that scale this one. */
  multiplierIndexes: number[];
}

/** The parameter indexes of one DMX break, split into channels of one slot and of several. */
interface BreakIndexes {
  byteIndexes: number[];
  wideIndexes: number[];
}

export interface ModeLayout {
  parameters: Parameter[];
  /** Leaves out the virtual channels that drive nothing. */
  parametersByName: Map<string, Parameter[]>;
  /** The parameters that have slots. */
  outputParameters: Parameter[];
  /** The parameters that have slots and follow a virtual channel. */
  multipliedParameters: Parameter[];
  /** Fractions in 0..1, by parameter index. */
  defaultLevels: number[];
  masterDimmerIndexes: number[];
  cellDimmerIndexes: number[];
  /** The masters treat these like raw slots. */
  unnamedIndexes: number[];
  /** The parts that repeat an attribute, and so can be controlled singly. */
  cellNames: string[];
  getBreakIndexes(dmxBreak: number): BreakIndexes;
}

function buildParameters(channels: DefinedChannel[]) {
  const leaderIndexes = listLeaderIndexes(channels);
  const cellDimmers = findCellDimmers(channels, leaderIndexes);
  const parametersByName = new Map<string, Parameter[]>();
  const parameters = channels.map((channel, index) => {
    const {definition, dmxBreak, offsets, followerIndexes = []} = channel;
    const {attribute} = definition;
    const name = cellDimmers.has(channel) ? CELL_DIMMER : attribute;
    const group = getAttributeGroup(attribute);
    const protectedSpans = getProtectedSpans(definition);
    const siblings = parametersByName.get(name) ?? [];
    const parameter: Parameter = {
      index,
      name,
      key: `${name}#${siblings.length + 1}`,
      group,
      cellName: channel.cell || channel.geometry,
      definition,
      dmxBreak,
      offsets,
      maxValue: getMaxValue(definition.byteCount),
      isSnap:
        group !== 'intensity' &&
        (definition.isSnap ||
          isSelector(attribute) ||
          protectedSpans.length > 0),
      isEmitter: isEmitter(attribute),
      protectedSpans,
      multiplierIndexes: findMultiplierIndexes(channels, leaderIndexes, index),
    };
    if (!isVirtual(channel) || followerIndexes.length > 0) {
      siblings.push(parameter);
      parametersByName.set(name, siblings);
    }
    return parameter;
  });
  return {parameters, parametersByName};
}

function getDefaultLevel({name, group, definition, maxValue}: Parameter) {
  if (group === 'intensity') {
    return name === CELL_DIMMER ? 1 : 0;
  }
  return definition.defaultValue / maxValue;
}

function listBreakIndexes(
  parameters: Parameter[],
  dmxBreak: number,
): BreakIndexes {
  const [byteIndexes, wideIndexes] = partition(
    parameters.filter(parameter => parameter.dmxBreak === dmxBreak),
    ({offsets}) => offsets.length === 1,
  ).map(members => members.map(({index}) => index));
  return {byteIndexes, wideIndexes};
}

function buildModeLayout(type: FixtureType, mode: FixtureMode): ModeLayout {
  const {parameters, parametersByName} = buildParameters(
    addMissingDimmer(
      mode.channels.map(channel => ({
        ...channel,
        definition: type.channelDefinitions[channel.definitionIndex],
      })),
    ),
  );
  const siblingLists = [...parametersByName.values()];
  const dimmers = siblingLists
    .flat()
    .filter(({group}) => group === 'intensity');
  const cellNames = uniq(
    siblingLists
      .filter(siblings => siblings.length > 1)
      .flat()
      .map(({cellName}) => cellName)
      .filter(Boolean),
  );
  const outputParameters = parameters.filter(
    parameter => !isVirtual(parameter),
  );
  return {
    parameters,
    parametersByName,
    outputParameters,
    multipliedParameters: outputParameters.filter(
      ({multiplierIndexes}) => multiplierIndexes.length > 0,
    ),
    defaultLevels: parameters.map(getDefaultLevel),
    masterDimmerIndexes: dimmers
      .filter(({name}) => name !== CELL_DIMMER)
      .map(({index}) => index),
    cellDimmerIndexes: dimmers
      .filter(({name}) => name === CELL_DIMMER)
      .map(({index}) => index),
    unnamedIndexes: parameters
      .filter(({name}) => isUnnamed(name))
      .map(({index}) => index),
    cellNames: cellNames.length > 1 ? cellNames : [],
    getBreakIndexes: memoize((dmxBreak: number) =>
      listBreakIndexes(outputParameters, dmxBreak),
    ),
  };
}

const layoutCache = new WeakMap<FixtureType, Map<FixtureMode, ModeLayout>>();

/** Every fixture in one mode shares the result. */
export function getModeLayout(
  type: FixtureType,
  mode: FixtureMode,
): ModeLayout {
  const layouts = layoutCache.get(type) ?? new Map<FixtureMode, ModeLayout>();
  const layout = layouts.get(mode) ?? buildModeLayout(type, mode);
  layoutCache.set(type, layouts.set(mode, layout));
  return layout;
}

/** Returns the parameters of that name, in every cell when cellName is null. */
export function findParameters(
  layout: ModeLayout,
  name: string,
  cellName: string | null = null,
): Parameter[] {
  const siblings = layout.parametersByName.get(name) ?? [];
  return cellName === null
    ? siblings
    : siblings.filter(parameter => parameter.cellName === cellName);
}
