import {strFromU8} from 'fflate';
import {createCurve} from '../../domain/curves/records';
import {getSentSlots} from '../console/packets';
import {advanceTime, pressEach, turnOutputOn} from '../console/screenActions';
import {launchApp, press} from '../launchApp';

beforeEach(() => jest.useFakeTimers());

test('acceptance 9: the console sends no packet until output is toggled on', async () => {
  const {transport} = (await launchApp()).services;
  await pressEach(/^Console/, 'Channels', 'Keypad', '2', 'Full');
  await advanceTime(15_000);
  expect(transport.sentPackets).toEqual([]);
  expect(transport.listOpenPorts()).toEqual([]);

  await turnOutputOn();

  expect(getSentSlots(transport, 3)).toEqual([0, 255, 0]);
});

test('acceptance 12: Curve Builder shows the paywall after the trial, and a curve still exports', async () => {
  const points = [
    {dmx: 0, reading: 0},
    {dmx: 255, reading: 900},
  ];
  const {services} = await launchApp({
    records: {curves: [createCurve({name: 'Key light', points})]},
    prepare: ({billing}) => billing.setStatus('expired'),
  });

  await press(/^Curve Builder/);
  await advanceTime(100);
  expect(services.navigator.visibleScreenId.getValue()).toMatch('Paywall');
  await pressEach('Close', /^Key light/, 'Export', 'Share');

  const [{name, bytes}] = services.sharing.sharedFiles;
  expect(name).toBe('Key light - readings.csv');
  expect(strFromU8(bytes)).toContain('255,100,900');
});
