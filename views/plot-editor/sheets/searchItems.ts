import {formatAddress} from '../../../domain/patch/address';
import {findAttachedRun} from '../../../domain/plot/plotIndex';
import type {Figure, Scene} from '../../../domain/plot/Scene';
import {
  getSymbolProperties,
  type SymbolProperties,
} from '../../../domain/plot/symbolProperties';
import {sortNaturally} from '../../../domain/text/naturalOrder';
import {parseNumberRanges} from '../../../domain/text/parseNumberRanges';
import {filterByQuery} from '../../../domain/text/search';
import {getElementTitle} from '../describeElement';

export interface SearchItem {
  figure: Figure;
  title: string;
  /** Set for a symbol. */
  properties?: SymbolProperties;
  positionName?: string;
}

export function listSearchItems(scene: Scene): SearchItem[] {
  const items = scene.figures.map(figure => {
    const {element} = figure;
    const title = getElementTitle(scene, element);
    return element.type === 'symbol'
      ? {
          figure,
          title,
          properties: getSymbolProperties(element, scene.context),
          positionName: findAttachedRun(scene.plot, element)?.text,
        }
      : {
          figure,
          title,
          positionName: element.type === 'run' ? element.text : undefined,
        };
  });
  return sortNaturally(items, item => item.title);
}

function getSearchText({title, positionName, properties}: SearchItem): string {
  return [
    title,
    properties?.typeName,
    properties?.color,
    properties?.circuit,
    properties?.device?.ip,
    positionName,
  ].join(' ');
}

/** Channel numbers, an address or a position name match exactly, so that 12 leaves out 112 and LX1 leaves out LX10. */
export function filterSearchItems(
  items: readonly SearchItem[],
  query: string,
): readonly SearchItem[] {
  const text = query.trim().toLowerCase();
  if (text === '') {
    return items;
  }
  const ranges = parseNumberRanges(text) ?? [];
  const exactMatches = items.filter(({positionName = '', properties}) => {
    const channel = parseInt(properties?.fixtureNumber ?? '', 10);
    return (
      ranges.some(([min, max]) => channel >= min && channel <= max) ||
      positionName.toLowerCase() === text ||
      properties?.entry?.addresses.some(
        address => formatAddress(address) === text,
      )
    );
  });
  return exactMatches.length > 0
    ? exactMatches
    : filterByQuery(items, query, getSearchText);
}
