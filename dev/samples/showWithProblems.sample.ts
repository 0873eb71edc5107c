import {buildFixtureType} from '../../domain/fixtures/buildFixtureType';
import {parseAddress} from '../../domain/patch/address';
import {
  createPatchEntry,
  createShow,
  type PatchEntry,
} from '../../domain/patch/records';
import type {RecordBatch} from '../../domain/records/tables';
import {SAMPLE_FIXTURE_TYPES} from './sampleFixtureTypes';

/** A show as a careless export leaves it, with every kind of problem once. */
export function createSample(): RecordBatch {
  const show = createShow({
    name: 'Harbour Festival',
    venue: 'Second stage',
    createdAt: 0,
  });
  const placeholderType = buildFixtureType({
    name: 'Strobe 3000',
    source: 'placeholder',
    modes: [{name: 'Default', channels: ['Dimmer']}],
  });
  const wash = {
    fixtureTypeId: SAMPLE_FIXTURE_TYPES.wash.id,
    modeName: 'RGBW 16-bit',
  };
  const rows: [label: string, address: string, fields: Partial<PatchEntry>][] =
    [
      ['Wash 1', '1/1', wash],
      ['Wash 2', '1/15', {...wash, modeName: 'Mode 3'}],
      [
        'Strobe',
        '1/101',
        {fixtureTypeId: placeholderType.id, modeName: 'Default'},
      ],
      [
        'Follow spot on the scaffold tower behind the mix position',
        '1/201',
        {missingTypeName: 'Longthrow 1200'},
      ],
      ['Wash 3', '1/505', wash],
      ['Spare wash', '', wash],
    ];
  const patchEntries = rows.map(([label, addressText, fields], index) => {
    const address = parseAddress(addressText);
    return createPatchEntry({
      ...fields,
      showId: show.id,
      label,
      fixtureNumber: String(index + 1),
      addresses: address ? [{dmxBreak: 1, ...address}] : [],
      sortIndex: index,
    });
  });
  return {shows: [show], fixtureTypes: [placeholderType], patchEntries};
}
