import {strToU8, zipSync} from 'fflate';
import uniq from 'lodash-es/uniq';
import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {deriveId} from '../../domain/records/deriveId';
import {createElement, formatXml} from '../xml/writeXml';
import type {XmlElement} from '../xml/XmlElement';
import {GDTF_ENTRY_NAME} from './readGdtf';
import {
  createModeElement,
  formatLinkName,
  getGeometryName,
  ROOT_GEOMETRY,
} from './writeModes';

/** Consoles arrange their encoders by feature. The first match applies. */
const FEATURES = [
  {group: 'Dimmer', name: 'Dimmer', attributePattern: /^Dimmer$/},
  {group: 'Position', name: 'PanTilt', attributePattern: /^(Pan|Tilt)/},
  {
    group: 'Color',
    name: 'Color',
    attributePattern: /^(Color|CT[BCO]|Tint|HSB)/,
  },
  {group: 'Gobo', name: 'Gobo', attributePattern: /^Gobo/},
  {
    group: 'Beam',
    name: 'Beam',
    attributePattern: /^(Shutter|Iris|Frost|Prism)/,
  },
  {group: 'Focus', name: 'Focus', attributePattern: /^(Focus|Zoom)/},
  {group: 'Control', name: 'Control', attributePattern: /^/},
];

function createAttribute(attribute: string): XmlElement {
  const {group, name} = FEATURES.find(({attributePattern}) =>
    attributePattern.test(attribute),
  )!;
  return createElement('Attribute', {
    Name: attribute,
    Pretty: attribute,
    Feature: `${group}.${name}`,
  });
}

function createAttributeDefinitions({channelDefinitions}: FixtureType) {
  const attributes = channelDefinitions.map(({attribute}) =>
    formatLinkName(attribute),
  );
  const featureGroups = FEATURES.map(({group, name}) =>
    createElement('FeatureGroup', {Name: group, Pretty: group}, [
      createElement('Feature', {Name: name}),
    ]),
  );
  return createElement('AttributeDefinitions', {}, [
    createElement('FeatureGroups', {}, featureGroups),
    createElement('Attributes', {}, uniq(attributes).map(createAttribute)),
  ]);
}

function createGeometries({modes, beam, powerWatts}: FixtureType): XmlElement {
  const children = uniq(
    modes.flatMap(mode => mode.channels.map(getGeometryName)),
  )
    .filter(name => name !== ROOT_GEOMETRY)
    .map(name => createElement('Geometry', {Name: name}));
  if (beam) {
    children.push(
      createElement('Beam', {
        Name: 'Light Output',
        BeamAngle: beam.beamAngleDeg ?? undefined,
        FieldAngle: beam.fieldAngleDeg ?? undefined,
        LuminousFlux: beam.luminousFluxLumens ?? undefined,
        ColorTemperature: beam.colorTemperatureKelvin ?? undefined,
      }),
    );
  }
  if (powerWatts !== null) {
    children.push(
      createElement('WiringObject', {
        Name: 'Power Input',
        ComponentType: 'Consumer',
        ElectricalPayLoad: powerWatts,
      }),
    );
  }
  return createElement('Geometries', {}, [
    createElement('Geometry', {Name: ROOT_GEOMETRY}, children),
  ]);
}

function createFixtureElement(fixtureType: FixtureType): XmlElement {
  const {name, weightKg, modes, channelDefinitions} = fixtureType;
  const properties =
    weightKg === null ? [] : [createElement('Weight', {Value: weightKg})];
  return createElement(
    'FixtureType',
    {
      Name: name,
      ShortName: name,
      LongName: fixtureType.longName,
      Manufacturer: fixtureType.manufacturer,
      Description: '',
      FixtureTypeID: (
        fixtureType.gdtfUuid ?? deriveId(fixtureType.id)
      ).toUpperCase(),
    },
    [
      createAttributeDefinitions(fixtureType),
      createElement('PhysicalDescriptions', {}, [
        createElement('Properties', {}, properties),
      ]),
      createGeometries(fixtureType),
      createElement(
        'DMXModes',
        {},
        modes.map(mode => createModeElement(mode, channelDefinitions)),
      ),
      createElement('Revisions', {}, [
        createElement('Revision', {Text: fixtureType.revision}),
      ]),
    ],
  );
}

/** Returns a GDTF 1.2 file with the type's modes, weight, power and beam. It has no models. */
export function writeGdtf(fixtureType: FixtureType): Uint8Array {
  const root = createElement('GDTF', {DataVersion: '1.2'}, [
    createFixtureElement(fixtureType),
  ]);
  // The specification requires an uncompressed archive.
  return zipSync({[GDTF_ENTRY_NAME]: strToU8(formatXml(root))}, {level: 0});
}
