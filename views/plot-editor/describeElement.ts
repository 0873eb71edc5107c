import {formatAddresses} from '../../domain/patch/PatchFixture';
import {CABLE_DEFINITIONS} from '../../domain/plot/cableTypes';
import type {
  CableEnd,
  PlotElement,
  SymbolElement,
} from '../../domain/plot/elements';
import {formatElementLength} from '../../domain/plot/handles';
import {getRunLoad} from '../../domain/plot/loads';
import {formatRunLoad, joinTexts} from '../../domain/plot/loadText';
import {findAttachedRun, findElement} from '../../domain/plot/plotIndex';
import {isRigging, RUN_PROFILES} from '../../domain/plot/runProfiles';
import {isToScale} from '../../domain/plot/scale';
import type {Scene} from '../../domain/plot/Scene';
import {getSymbolProperties} from '../../domain/plot/symbolProperties';
import {formatLength} from '../../domain/units/length';
import {intl} from '../../helpers/intl';
import {inspectorMessages} from './inspector/messages';

export function getElementTitle(
  {context}: Scene,
  element: PlotElement,
): string {
  switch (element.type) {
    case 'symbol': {
      const {fixtureNumber, label, typeName} = getSymbolProperties(
        element,
        context,
      );
      return `${fixtureNumber} ${label || typeName}`.trim();
    }
    case 'run':
      return element.text || RUN_PROFILES[element.profileId].name;
    case 'cable':
      return element.text || CABLE_DEFINITIONS[element.cableType].name;
    case 'label':
      return element.text;
  }
}

function getSymbolSubtitle(
  {plot, context, metersPerUnit}: Scene,
  symbol: SymbolElement,
): string {
  const {label, typeName, entry, device} = getSymbolProperties(symbol, context);
  const run = findAttachedRun(plot, symbol);
  const distance = formatLength(
    (symbol.runOffsetUnits ?? 0) * metersPerUnit,
    context.lengthUnit,
  );
  return joinTexts([
    run ? run.text || RUN_PROFILES[run.profileId].name : label && typeName,
    run &&
      isToScale(plot) &&
      intl.formatMessage(inspectorMessages.distanceAlong, {distance}),
    entry && formatAddresses(entry),
    device?.ip,
  ]);
}

function describeCableEnd(scene: Scene, {port}: CableEnd): string {
  const element = port && findElement(scene.plot, port.elementId);
  return element
    ? getElementTitle(scene, element)
    : intl.formatMessage(inspectorMessages.looseEnd);
}

export function getElementSubtitle(scene: Scene, element: PlotElement): string {
  const {plot, context} = scene;
  switch (element.type) {
    case 'symbol':
      return getSymbolSubtitle(scene, element);
    case 'run':
      return joinTexts([
        element.text && RUN_PROFILES[element.profileId].name,
        formatElementLength(scene, element),
        isRigging(element) &&
          isToScale(plot) &&
          formatRunLoad(getRunLoad(plot, element, context), context.lengthUnit),
      ]);
    case 'cable': {
      const [from, to] = element.points.map(end =>
        describeCableEnd(scene, end),
      );
      return joinTexts([
        formatElementLength(scene, element),
        intl.formatMessage(inspectorMessages.cableEnds, {from, to}),
      ]);
    }
    case 'label':
      return intl.formatMessage(inspectorMessages.label);
  }
}
