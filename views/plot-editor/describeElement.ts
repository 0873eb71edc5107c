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
import {RUN_PROFILES} from '../../domain/plot/runProfiles';
import {isToScale} from '../../domain/plot/scale';
import type {Scene} from '../../domain/plot/Scene';
import {getSymbolFacts} from '../../domain/plot/symbolFacts';
import {formatLength} from '../../domain/units/length';
import {intl} from '../../helpers/intl';
import {inspectorMessages} from './inspector/messages';

interface Description {
  title: string;
  subtitle: string;
}

function describeSymbol(
  {plot, context, metersPerUnit}: Scene,
  symbol: SymbolElement,
): Description {
  const {fixtureNumber, label, typeName, entry, device} = getSymbolFacts(
    symbol,
    context,
  );
  const run = findAttachedRun(plot, symbol);
  const distance = formatLength(
    (symbol.runOffsetUnits ?? 0) * metersPerUnit,
    context.lengthUnit,
  );
  return {
    title: `${fixtureNumber} ${label || typeName}`.trim(),
    subtitle: joinTexts([
      run ? run.text || RUN_PROFILES[run.profileId].name : label && typeName,
      run &&
        isToScale(plot) &&
        intl.formatMessage(inspectorMessages.distanceAlong, {distance}),
      entry && formatAddresses(entry),
      device?.ip,
    ]),
  };
}

function describeCableEnd(scene: Scene, {port}: CableEnd): string {
  const element = port && findElement(scene.plot, port.elementId);
  return element
    ? describeElement(scene, element).title
    : intl.formatMessage(inspectorMessages.looseEnd);
}

export function describeElement(
  scene: Scene,
  element: PlotElement,
): Description {
  const {plot, context} = scene;
  switch (element.type) {
    case 'symbol':
      return describeSymbol(scene, element);
    case 'run': {
      const {name, mount} = RUN_PROFILES[element.profileId];
      return {
        title: element.text || name,
        subtitle: joinTexts([
          element.text && name,
          formatElementLength(scene, element),
          mount === 'rigging' &&
            isToScale(plot) &&
            formatRunLoad(
              getRunLoad(plot, element, context),
              context.lengthUnit,
            ),
        ]),
      };
    }
    case 'cable': {
      const [from, to] = element.points.map(end =>
        describeCableEnd(scene, end),
      );
      return {
        title: element.text || CABLE_DEFINITIONS[element.cableType].name,
        subtitle: joinTexts([
          formatElementLength(scene, element),
          intl.formatMessage(inspectorMessages.cableEnds, {from, to}),
        ]),
      };
    }
    case 'label':
      return {
        title: element.text,
        subtitle: intl.formatMessage(inspectorMessages.label),
      };
  }
}
