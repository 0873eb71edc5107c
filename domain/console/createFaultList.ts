import {
  formatAddresses,
  getTypeName,
  type PatchFixture,
} from '../patch/PatchFixture';
import type {FixtureCheckStatus, Show} from '../patch/records';
import {sortFixtures} from '../patch/sortFixtures';
import type {Report} from '../report/Report';

export function countCheckResults(
  fixtures: readonly PatchFixture[],
): Record<FixtureCheckStatus, number> {
  const counts = {pass: 0, fault: 0, unchecked: 0};
  fixtures.forEach(({entry}) => (counts[entry.fixtureCheckStatus] += 1));
  return counts;
}

/** Lists the faults by position, in the order that a technician walks the rig. */
export function createFaultList(
  show: Show,
  fixtures: readonly PatchFixture[],
): Report {
  const {pass, fault, unchecked} = countCheckResults(fixtures);
  const faults = fixtures.filter(
    ({entry}) => entry.fixtureCheckStatus === 'fault',
  );
  const rows = sortFixtures(faults, {key: 'position'}).map(fixture => {
    const {entry} = fixture;
    return {
      cells: [
        entry.fixtureNumber,
        entry.label,
        getTypeName(fixture),
        entry.positionName,
        entry.unitNumber,
        entry.addresses[0]?.universe ?? null,
        entry.addresses[0]?.address ?? null,
        formatAddresses(entry),
        entry.circuit,
        entry.fixtureCheckNote,
      ],
    };
  });
  return {
    title: 'Fault list',
    subject: show.name,
    revision: show.revision,
    details: [show.venue].filter(Boolean),
    columns: [
      {heading: 'Fixture', isKey: true},
      {heading: 'Label'},
      {heading: 'Type'},
      {heading: 'Position'},
      {heading: 'Unit'},
      {heading: 'Universe', medium: 'spreadsheet'},
      {heading: 'Address', medium: 'spreadsheet'},
      {heading: 'Address', medium: 'print', isKey: true},
      {heading: 'Circuit'},
      {heading: 'Fault', isKey: true},
    ],
    sections: [{rows}],
    notes: [`Faults: ${fault}. Passed: ${pass}. Not checked: ${unchecked}.`],
  };
}
