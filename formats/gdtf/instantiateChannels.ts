import {ImportError} from '../../domain/imports/ImportError';
import {MAX_NESTING_DEPTH} from '../../domain/imports/limits';
import {findChild, listChildren, type XmlElement} from '../xml/XmlElement';

export const CELL_SEPARATOR = '/';
const MAX_BYTE_COUNT = 4;
/** Nested references multiply, so a small file can describe billions of cells. */
const MAX_EXPANDED_COUNT = 100_000;

/** One DMXChannel element at one position in the geometry tree. */
export interface ChannelInstance {
  element: XmlElement;
  dmxBreak: number;
  offsets: number[];
  cell: string;
  /** Set when the channel names a geometry outside the mode's tree. */
  isOutsideTree?: true;
}

function parsePositiveInteger(text: string | undefined): number | null {
  const value = Number(text);
  return Number.isInteger(value) && value > 0 ? value : null;
}

function getBreakNumber(element: XmlElement | undefined): number {
  return parsePositiveInteger(element?.attributes.DMXBreak) ?? 1;
}

/** references lists the GeometryReference elements above the channel, outermost first. */
function createInstance(
  element: XmlElement,
  references: XmlElement[],
): ChannelInstance {
  const isOverwrite = element.attributes.DMXBreak === 'Overwrite';
  const breakElements = references.flatMap(reference => {
    const candidates = listChildren(reference, 'Break');
    const selected = isOverwrite
      ? candidates.at(-1)
      : candidates.find(
          candidate => getBreakNumber(candidate) === getBreakNumber(element),
        );
    return selected ?? [];
  });
  const shift = breakElements.reduce(
    (total, {attributes}) =>
      total + (parsePositiveInteger(attributes.DMXOffset) ?? 1) - 1,
    0,
  );
  return {
    element,
    dmxBreak: getBreakNumber(isOverwrite ? breakElements.at(-1) : element),
    offsets: (element.attributes.Offset ?? '')
      .split(',', MAX_BYTE_COUNT)
      .flatMap(text => parsePositiveInteger(text) ?? [])
      .map(offset => offset + shift),
    cell: references
      .map(({attributes}) => attributes.Name)
      .join(CELL_SEPARATOR),
  };
}

/** Expands the channels of a DMXMode over its geometry tree. geometries are the top-level ones. */
export function instantiateChannels(
  mode: XmlElement,
  geometries: XmlElement[],
): ChannelInstance[] {
  const channels = listChildren(findChild(mode, 'DMXChannels'), 'DMXChannel');
  const channelsByGeometry = new Map<string | undefined, XmlElement[]>();
  for (const channel of channels) {
    const siblings = channelsByGeometry.get(channel.attributes.Geometry) ?? [];
    siblings.push(channel);
    channelsByGeometry.set(channel.attributes.Geometry, siblings);
  }
  const geometriesByName = new Map(
    geometries.map(geometry => [geometry.attributes.Name, geometry]),
  );
  const instances: ChannelInstance[] = [];
  let visitCount = 0;

  function visitGeometry(
    geometry: XmlElement | undefined,
    references: XmlElement[],
    depth: number,
  ) {
    if (!geometry || geometry.name === 'Break') {
      return;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw new ImportError({kind: 'nestingTooDeep'});
    }
    visitCount += 1;
    if (visitCount + instances.length > MAX_EXPANDED_COUNT) {
      throw new ImportError({
        kind: 'invalidContent',
        detail: `mode "${mode.attributes.Name}" has more than ${MAX_EXPANDED_COUNT} geometries and channels`,
      });
    }
    channelsByGeometry
      .get(geometry.attributes.Name)
      ?.forEach(channel => instances.push(createInstance(channel, references)));
    if (geometry.name === 'GeometryReference') {
      visitGeometry(
        geometriesByName.get(geometry.attributes.Geometry),
        [...references, geometry],
        depth + 1,
      );
    }
    geometry.children.forEach(child =>
      visitGeometry(child, references, depth + 1),
    );
  }

  visitGeometry(
    geometriesByName.get(mode.attributes.Geometry) ?? geometries[0],
    [],
    1,
  );

  // A channel that names a geometry outside the tree still occupies its slots.
  const instantiated = new Set(instances.map(({element}) => element));
  const outsideChannels = channels.filter(
    channel => !instantiated.has(channel),
  );
  return [
    ...instances,
    ...outsideChannels.map(channel => ({
      ...createInstance(channel, []),
      isOutsideTree: true as const,
    })),
  ];
}
