import max from 'lodash-es/max';
import sumBy from 'lodash-es/sumBy';
import type {FixtureBeam, FixtureType} from '../../domain/fixtures/FixtureType';
import {
  findChild,
  listChildren,
  listSubtree,
  type XmlElement,
} from '../xml/XmlElement';

// GDTF editors write these defaults when the author enters nothing.
const DEFAULT_ANGLE_DEG = 25;
const DEFAULT_FLUX_LUMENS = 10_000;
const DEFAULT_COLOR_TEMPERATURE_KELVIN = 6000;

function parsePositiveNumber(text: string | undefined): number | null {
  const value = Number(text);
  return Number.isFinite(value) && value > 0 ? value : null;
}

function sumConsumerWatts(elements: XmlElement[]): number {
  return sumBy(elements, ({name, attributes}) =>
    name === 'WiringObject' && attributes.ComponentType === 'Consumer'
      ? (parsePositiveNumber(attributes.ElectricalPayLoad) ?? 0)
      : 0,
  );
}

function readBeam(trees: XmlElement[][]): FixtureBeam | null {
  const isBeam = ({name}: XmlElement) => name === 'Beam';
  const attributes = trees.flat().find(isBeam)?.attributes ?? {};
  const beamAngleDeg = parsePositiveNumber(attributes.BeamAngle);
  const fieldAngleDeg = parsePositiveNumber(attributes.FieldAngle);
  const fluxLumens = parsePositiveNumber(attributes.LuminousFlux);
  const kelvin = parsePositiveNumber(attributes.ColorTemperature);

  const hasDefaultAngles =
    beamAngleDeg === DEFAULT_ANGLE_DEG && fieldAngleDeg === DEFAULT_ANGLE_DEG;
  const hasDefaultFlux = fluxLumens === DEFAULT_FLUX_LUMENS;
  // The flux is that of one emitter.
  const hasSeveralEmitters = trees.some(
    tree =>
      tree.filter(isBeam).length > 1 ||
      tree.some(({name}) => name === 'GeometryReference'),
  );
  const beam = {
    beamAngleDeg: hasDefaultAngles ? null : beamAngleDeg,
    fieldAngleDeg: hasDefaultAngles ? null : fieldAngleDeg,
    luminousFluxLumens:
      hasDefaultFlux || hasSeveralEmitters ? null : fluxLumens,
    colorTemperatureKelvin:
      hasDefaultFlux && kelvin === DEFAULT_COLOR_TEMPERATURE_KELVIN
        ? null
        : kelvin,
  };
  return Object.values(beam).some(value => value !== null) ? beam : null;
}

/** Reads weight, power and beam from a FixtureType element. An absent or zero value is unknown. */
export function readPhysicalData(
  fixture: XmlElement,
): Pick<FixtureType, 'weightKg' | 'powerWatts' | 'beam'> {
  const properties = findChild(fixture, 'PhysicalDescriptions', 'Properties');
  // Top-level geometries are alternatives for different modes, so their loads do not add up.
  const trees = (findChild(fixture, 'Geometries')?.children ?? []).map(
    listSubtree,
  );
  const legacyWatts = listChildren(properties, 'PowerConsumption').map(
    ({attributes}) => parsePositiveNumber(attributes.Value),
  );
  return {
    weightKg: parsePositiveNumber(
      findChild(properties, 'Weight')?.attributes.Value,
    ),
    powerWatts: max(trees.map(sumConsumerWatts)) || max(legacyWatts) || null,
    beam: readBeam(trees),
  };
}
