import escape from 'lodash-es/escape';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {writeGdtf} from '../../formats/gdtf/writeGdtf';
import {buildZip, type ZipContents} from './archives';

export const PROFILE_FILE_NAME = 'Acme@Profile 700.gdtf';

/** A moving head whose Spot mode has 16 channels. */
export function buildProfileGdtf(): Uint8Array {
  return writeGdtf({
    ...GENERIC_FIXTURES.movingHead,
    id: 'profile',
    manufacturer: 'Acme',
    name: 'Profile 700',
  });
}

interface FixtureFields {
  name?: string;
  fixtureId?: string | number;
  gdtfSpec?: string;
  modeName?: string;
  /** By break index. */
  addresses?: (string | number)[];
  /** Further child elements. */
  xml?: string;
}

export function buildFixtureXml({
  name = 'Spot',
  fixtureId = 1,
  gdtfSpec = PROFILE_FILE_NAME,
  modeName = 'Spot',
  addresses = [1],
  xml = '',
}: FixtureFields = {}): string {
  const addressXml = addresses.map(
    (address, index) => `<Address break="${index}">${address}</Address>`,
  );
  return `<Fixture name="${escape(name)}">${xml}
    <GDTFSpec>${escape(gdtfSpec)}</GDTFSpec>
    <GDTFMode>${escape(modeName)}</GDTFMode>
    <FixtureID>${fixtureId}</FixtureID>
    <Addresses>${addressXml.join('')}</Addresses>
  </Fixture>`;
}

export function buildMatrixXml(xMm: number, yMm: number, zMm = 0): string {
  return `<Matrix>{1,0,0}{0,1,0}{0,0,1}{${xMm},${yMm},${zMm}}</Matrix>`;
}

/** Returns an MVR file with one layer that holds childrenXml. */
export function buildMvr(
  childrenXml: string[],
  files: ZipContents = {[PROFILE_FILE_NAME]: buildProfileGdtf()},
): Uint8Array {
  const scene = `<?xml version="1.0" encoding="UTF-8"?>
    <GeneralSceneDescription verMajor="1" verMinor="6"><Scene><Layers>
      <Layer name="Rig"><ChildList>${childrenXml.join('\n')}</ChildList></Layer>
    </Layers></Scene></GeneralSceneDescription>`;
  return buildZip({'GeneralSceneDescription.xml': scene, ...files});
}
