import groupBy from 'lodash-es/groupBy';
import {findChild, listChildren, type XmlElement} from '../xml/XmlElement';
import {getChannelAttribute} from './channelDefinition';
import {CELL_SEPARATOR, type ChannelInstance} from './instantiateChannels';

/** Returns the name by which a Relation links to a DMXChannel. */
function getLinkName({element}: ChannelInstance): string {
  return `${element.attributes.Geometry}_${getChannelAttribute(element)}`;
}

/** Lists cell, then each cell that contains it, then the whole fixture. */
function listEnclosingCells(cell: string): string[] {
  const parent = cell.slice(0, Math.max(0, cell.lastIndexOf(CELL_SEPARATOR)));
  return cell === '' ? [''] : [cell, ...listEnclosingCells(parent)];
}

function groupIntoMap<Item>(items: Item[], getKey: (item: Item) => string) {
  return new Map(Object.entries(groupBy(items, getKey)));
}

/**
 * Returns the channels that each virtual channel multiplies. A master that has
 * a slot is left out, because the fixture applies it itself.
 */
export function findFollowers(
  mode: XmlElement,
  instances: ChannelInstance[],
): Map<ChannelInstance, Set<ChannelInstance>> {
  const virtualInstances = instances.filter(
    ({offsets}) => offsets.length === 0,
  );
  const followersByMaster = new Map<ChannelInstance, Set<ChannelInstance>>();
  if (virtualInstances.length === 0) {
    return followersByMaster;
  }
  const mastersByKey = groupIntoMap(
    virtualInstances,
    instance => `${instance.cell}\n${getLinkName(instance)}`,
  );
  const relationsByFollower = groupIntoMap(
    listChildren(findChild(mode, 'Relations'), 'Relation').filter(
      ({attributes}) => attributes.Type === 'Multiply',
    ),
    ({attributes}) =>
      (attributes.Follower ?? attributes.Slave ?? '').split('.')[0],
  );

  function listMasterNames(follower: ChannelInstance) {
    const relations = relationsByFollower.get(getLinkName(follower)) ?? [];
    const names = relations.map(({attributes}) => attributes.Master);
    // Some files give an emitter a virtual dimmer and omit the relation.
    return getChannelAttribute(follower.element).startsWith('ColorAdd_')
      ? [...names, `${follower.element.attributes.Geometry}_Dimmer`]
      : names;
  }

  for (const follower of instances) {
    const masters = listMasterNames(follower).flatMap(name =>
      listEnclosingCells(follower.cell).flatMap(
        cell => mastersByKey.get(`${cell}\n${name}`) ?? [],
      ),
    );
    for (const master of masters.filter(instance => instance !== follower)) {
      const followers = followersByMaster.get(master) ?? new Set();
      followersByMaster.set(master, followers.add(follower));
    }
  }
  return followersByMaster;
}
