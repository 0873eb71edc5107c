import {fireEvent, within} from '@testing-library/react-native';
import {fillField, getVisibleScreen, launchApp, press} from '../launchApp';

const getReadout = () => getVisibleScreen().getByRole('status');

function listOnSwitchLabels(): string[] {
  return getVisibleScreen()
    .queryAllByRole('switch', {name: /^Switch/, checked: true})
    .map(element => element.props.accessibilityLabel);
}

async function openTool(name: 'Dip' | 'Cct') {
  const {openScreen} = await launchApp();
  await openScreen(name);
}

describe('DIP', () => {
  test('acceptance 2: switches 1 and 3 give address 5', async () => {
    await launchApp();
    await press(/^DIP Switches/);

    await press('Switch 1');
    await press('Switch 3');

    expect(getReadout()).toHaveTextContent('5');
  });

  test('acceptance 7: the DIP tool works in airplane mode', async () => {
    await launchApp({
      prepare: ({showNetwork}) => showNetwork.setInterfaces([]),
    });
    await press(/^DIP Switches/);

    await fillField('Address', '37');

    expect(listOnSwitchLabels()).toEqual(['Switch 1', 'Switch 3', 'Switch 6']);
  });

  test('toggles a switch when its drawn lever is pressed', async () => {
    await openTool('Dip');
    const block = getVisibleScreen().getByRole('img', {name: /^DIP switches/});

    fireEvent.press(within(block).getByText('4'));

    expect(listOnSwitchLabels()).toEqual(['Switch 4']);
  });

  test('marks a value over 512 as not a DMX address', async () => {
    await openTool('Dip');
    await press('10 switches');

    await fillField('Address', '513');

    expect(
      getVisibleScreen().getByText('Over 512: not a DMX address'),
    ).toBeOnTheScreen();
  });

  test('steps to the next address by footprint', async () => {
    const {openScreen} = await launchApp();
    await openScreen('Dip', {address: 1, footprint: 16});

    await press('Next: 17');

    expect(listOnSwitchLabels()).toEqual(['Switch 1', 'Switch 5']);
  });
});

describe('CCT', () => {
  test('acceptance 3: 3200 K gives 312.5 mired', async () => {
    await launchApp();
    await press(/^Colour Temp/);

    await fillField('Kelvin', '3200');

    expect(getReadout()).toHaveTextContent('312.5 mired');
  });

  test('converts mired typed with a decimal comma', async () => {
    await openTool('Cct');

    await fillField('Mired', '312,5');

    expect(getReadout()).toHaveTextContent('3200 K');
  });

  test('explains 0 K and shows no result', async () => {
    await openTool('Cct');

    await fillField('Kelvin', '0');

    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(
      /^Use 1,?000 to 20,?000$/,
    );
    expect(getReadout()).toHaveTextContent('—');
  });

  test('carries a suggested gel into the stack', async () => {
    await openTool('Cct');
    await press('Find gel');

    await press(/^L201 Full/);

    expect(getReadout()).toHaveTextContent('5698 K');
  });
});
