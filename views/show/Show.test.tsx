import {fireEvent} from '@testing-library/react-native';
import times from 'lodash-es/times';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  press,
  pressBack,
} from '../../test/launchApp';
import {openShow} from '../../test/openShow';

function listVisibleLabels(): string[] {
  return getVisibleScreen()
    .queryAllByText(/^Light \d+$/)
    .map(element => element.props.children);
}

async function editAllFixtures(actionName: string) {
  await press('More');
  await press(/^Select fixtures/);
  await press('Select all');
  await press('Edit selected');
  await press(actionName);
}

async function holdRow(name: RegExp) {
  fireEvent(getVisibleScreen().getByText(name), 'longPress');
  await flushUpdates();
}

describe('the list', () => {
  test('describes each problem in words', async () => {
    await openShow([
      '1/33',
      '1/45',
      ['2/1', {fixtureTypeId: null, missingTypeName: 'Lost'}],
      ['2/50', {modeName: 'Odd'}],
      ['', {fixtureTypeId: 'placeholder'}],
    ]);

    const rows = getVisibleScreen().getAllByRole('button', {name: /Light/});

    expect(rows[0]).toHaveTextContent(/Overlaps 2 on 45–48/);
    expect(rows[2]).toHaveTextContent(/Lost · Basic · Fixture type missing/);
    expect(rows[3]).toHaveTextContent(/Odd · Mode not found/);
    expect(rows[4]).toHaveTextContent(
      /Basic · Placeholder, footprint unknown.*Unpatched/,
    );
  });

  test('renders only part of a long patch', async () => {
    await openShow(times(1000, index => String(index * 16 + 1)));

    expect(listVisibleLabels().length).toBeLessThan(40);
  });

  test('lists one universe under its map', async () => {
    await openShow(['1/1', '2/1']);

    await press('U2');

    expect(listVisibleLabels()).toEqual(['Light 2']);
    expect(getVisibleScreen().getByText('Next free: 17')).toBeOnTheScreen();
  });

  test('finds the fixture on a typed slot, whichever universe was listed', async () => {
    await openShow(['1/1', '1/17', '2/1']);
    await press('U2');

    await press('Search');
    await fillField('Name, position, 1-12 or 2/40', '1/20');

    expect(listVisibleLabels()).toEqual(['Light 2']);
  });

  test('stays on all fixtures when a fixed warning returns', async () => {
    await openShow(['1/1', '1/5', '2/1']);
    await press('Warnings · 2');
    await editAllFixtures('Unpatch');

    await press('Undo');

    expect(listVisibleLabels()).toHaveLength(3);
  });

  test('filters by the result of the fixture check', async () => {
    await openShow(['1/1', ['1/17', {fixtureCheckStatus: 'fault'}]], {
      isTablet: true,
    });

    await press('Filter');
    await press('Fixture check');
    await press('Fault');
    await press('Done');

    expect(listVisibleLabels()).toEqual(['Light 2']);
  });
});

describe('editing many fixtures', () => {
  test('readdresses in the order of the sorted table', async () => {
    const {listAddresses} = await openShow(['1/101', '1/1'], {isTablet: true});
    await press('Sort by Address');

    await editAllFixtures('Readdress');
    await fillField('Start address', '3.1');
    await press('Save');

    expect(listAddresses()).toEqual(['3/17', '3/1']);
  });

  test('asks for a step when a footprint is unknown', async () => {
    await openShow([['1/1', {fixtureTypeId: 'placeholder'}], '1/41']);

    await editAllFixtures('Readdress');
    await press('Save');

    expect(
      getVisibleScreen().getByText('Enter a step, as the footprint is unknown'),
    ).toBeOnTheScreen();
  });

  test('changes the mode', async () => {
    const {listEntries} = await openShow(['1/1', '1/41']);

    await editAllFixtures('Change mode');
    await press('Extended · 20 ch');

    expect(listEntries().map(entry => entry.modeName)).toEqual([
      'Extended',
      'Extended',
    ]);
  });

  test('replaces a missing type', async () => {
    const {listEntries} = await openShow([
      ['1/1', {fixtureTypeId: null, missingTypeName: 'Lost'}],
    ]);

    await editAllFixtures('Replace type');
    await press(/Spot 500/);
    await press(/^Extended/);

    expect(listEntries()).toMatchObject([
      {fixtureTypeId: 'spot', modeName: 'Extended', missingTypeName: ''},
    ]);
  });

  test('sets the circuit of the listed fixtures only', async () => {
    const {listEntries} = await openShow(['1/1', '2/1']);
    await press('U2');

    await editAllFixtures('Set circuit');
    await fillField('Circuit', 'A4');
    await press('Save');

    expect(listEntries().map(entry => entry.circuit)).toEqual(['', 'A4']);
  });

  test('numbers the units of a range that two long presses select', async () => {
    const {listEntries} = await openShow(['1/1', '1/17', '1/33', '1/49']);
    await holdRow(/Light 4/);
    await holdRow(/Light 2/);

    await press('Edit selected');
    await press('Number units');
    await fillField('First unit number', '7');
    await press('Save');

    expect(listEntries().map(entry => entry.unitNumber)).toEqual([
      '',
      '7',
      '8',
      '9',
    ]);
  });

  test('restores deleted fixtures on Undo', async () => {
    const {listAddresses} = await openShow(['1/1', '1/17']);
    await editAllFixtures('Delete');
    expect(listAddresses()).toEqual([]);

    await press('Undo');

    expect(listAddresses()).toEqual(['1/1', '1/17']);
  });

  test('keeps a later fixture check when an edit is undone from the menu', async () => {
    const {listEntries} = await openShow(['1/1']);
    await editAllFixtures('Unpatch');
    await press('Done');
    await press(/Light 1/);
    await press('Pass');
    await pressBack();

    await press('More');
    await press(/^Undo last patch change/);

    expect(listEntries()).toMatchObject([
      {addresses: [{address: 1}], fixtureCheckStatus: 'pass'},
    ]);
  });

  test('gives selected fixtures circuits that count up', async () => {
    const {listEntries} = await openShow(['1/1', '1/17']);
    await editAllFixtures('Set circuit');

    await fillField('Circuit', 'A9');
    await press('Count up');
    await press('Save');

    expect(listEntries().map(entry => entry.circuit)).toEqual(['A9', 'A10']);
  });

  test('edits the fixtures that a range of numbers finds', async () => {
    const {listAddresses} = await openShow(['1/1', '1/17', '1/33']);
    await press('Search');
    await fillField('Name, position, 1-12 or 2/40', '2-3');

    await press('Select these 2 fixtures');
    await press('Edit selected');
    await press('Unpatch');

    expect(listAddresses()).toEqual(['1/1', '', '']);
  });
});
