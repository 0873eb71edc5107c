import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import type {
  ChannelDefinition,
  FixtureMode,
  FixtureType,
  ModeBreak,
  ModeChannel,
} from '../../domain/fixtures/FixtureType';
import type {Task} from '../../domain/tasks/Task';
import {findChild, listChildren, type XmlElement} from '../xml/XmlElement';
import {readChannelDefinition} from './channelDefinition';
import {findFollowers} from './findFollowers';
import {instantiateChannels, type ChannelInstance} from './instantiateChannels';

/** Stores each distinct definition once, however many modes and cells repeat it. */
function createDefinitionTable() {
  const definitions: ChannelDefinition[] = [];
  const indexesByElement = new Map<XmlElement, number>();
  const indexesByContent = new Map<string, number>();

  function getIndex({element, offsets}: ChannelInstance): number {
    let index = indexesByElement.get(element);
    if (index === undefined) {
      const definition = readChannelDefinition(element, offsets.length || 1);
      const content = JSON.stringify(definition);
      index = indexesByContent.get(content) ?? definitions.push(definition) - 1;
      indexesByContent.set(content, index);
      indexesByElement.set(element, index);
    }
    return index;
  }

  return {definitions, getIndex};
}

function computeBreaks(instances: ChannelInstance[]): ModeBreak[] {
  const breaks = new Map<number, ModeBreak>();
  for (const {dmxBreak, offsets} of instances) {
    if (offsets.length > 0) {
      const previous = breaks.get(dmxBreak);
      breaks.set(dmxBreak, {
        dmxBreak,
        firstOffset: Math.min(previous?.firstOffset ?? Infinity, ...offsets),
        footprint: Math.max(previous?.footprint ?? 0, ...offsets),
      });
    }
  }
  return sortBy([...breaks.values()], ({dmxBreak}) => dmxBreak);
}

function computeFootprints(
  instances: ChannelInstance[],
): Pick<FixtureMode, 'breaks' | 'strictFootprint'> {
  const breaks = computeBreaks(instances);
  const treeInstances = instances.filter(({isOutsideTree}) => !isOutsideTree);
  const treeBreaks =
    treeInstances.length < instances.length
      ? computeBreaks(treeInstances)
      : breaks;
  const strictFootprint = sumBy(treeBreaks, 'footprint');
  return strictFootprint < sumBy(breaks, 'footprint')
    ? {breaks, strictFootprint}
    : {breaks};
}

/** Orders channels by slot, with the virtual ones that control something at the end. */
function orderInstances(
  instances: ChannelInstance[],
  isMaster: (instance: ChannelInstance) => boolean,
): ChannelInstance[] {
  const slotInstances = instances
    .filter(({offsets}) => offsets.length > 0)
    .sort(
      (first, second) =>
        first.dmxBreak - second.dmxBreak ||
        first.offsets[0] - second.offsets[0],
    );
  return [...slotInstances, ...instances.filter(isMaster)];
}

/** Reads the modes of a FixtureType element. */
export async function readModes(
  fixture: XmlElement,
  task: Task,
): Promise<Pick<FixtureType, 'modes' | 'channelDefinitions'>> {
  const geometries = findChild(fixture, 'Geometries')?.children ?? [];
  const modeElements = listChildren(findChild(fixture, 'DMXModes'), 'DMXMode');
  const definitionTable = createDefinitionTable();
  const modes: FixtureMode[] = [];

  for (const modeElement of modeElements) {
    const allInstances = instantiateChannels(modeElement, geometries);
    await task.yieldIfDue();
    const followersByMaster = findFollowers(modeElement, allInstances);
    await task.yieldIfDue();
    const instances = orderInstances(allInstances, instance =>
      followersByMaster.has(instance),
    );
    const indexes = new Map(
      instances.map((instance, index) => [instance, index]),
    );
    const channels: ModeChannel[] = [];
    for (const instance of instances) {
      const channel: ModeChannel = {
        definitionIndex: definitionTable.getIndex(instance),
        dmxBreak: instance.dmxBreak,
        offsets: instance.offsets,
        geometry: instance.element.attributes.Geometry ?? '',
        cell: instance.cell,
      };
      const followers = followersByMaster.get(instance);
      if (followers) {
        channel.followerIndexes = [...followers].flatMap(
          follower => indexes.get(follower) ?? [],
        );
      }
      channels.push(channel);
      await task.yieldIfDue();
    }
    modes.push({
      name: modeElement.attributes.Name ?? '',
      ...computeFootprints(instances),
      channels,
    });
    task.reportProgress(modes.length / modeElements.length);
  }
  return {modes, channelDefinitions: definitionTable.definitions};
}
