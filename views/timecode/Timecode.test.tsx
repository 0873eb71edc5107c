import {Picker} from '@react-native-picker/picker';
import {act, fireEvent} from '@testing-library/react-native';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {
  fillField,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from '../../test/launchApp';
import {
  createLtcSamples,
  decodeLtc,
  SAMPLE_RATE,
} from '../../test/timecode/signals';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openTimecode(prepare?: (services: FakeServices) => unknown) {
  const {services, openScreen} = await launchApp({prepare});
  await openScreen('Timecode');
  return services;
}

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTime(durationMs));

/** Ends at 10:00:02:00, at 25 fps. */
function deliverTimecode({audioStreams}: FakeServices) {
  audioStreams.input?.onSamples(
    [createLtcSamples({durationSeconds: 2})],
    SAMPLE_RATE,
  );
  advanceTime(20);
}

describe('Generate', () => {
  test('sends the typed start time at the picked rate', async () => {
    const {audioStreams} = await openTimecode();
    await press('Frame rate');
    fireEvent(
      getVisibleScreen().UNSAFE_getByType(Picker),
      'valueChange',
      '29.97DF',
    );
    await press('Done');
    await fillField('Start time', '9.59.30');

    await press('Start');

    expect(decodeLtc(audioStreams.renderOutput(0.2)).labels[0]).toBe(
      '09:59:30;00',
    );
  });

  test('explains a frame that the rate lacks, and cannot start', async () => {
    await openTimecode();

    await fillField('Start time', '01:00:00:25');

    expect(
      getVisibleScreen().getByText('Frames run from 00 to 24 at this rate'),
    ).toBeOnTheScreen();
    expect(
      getVisibleScreen().getByText('Check the settings'),
    ).toBeOnTheScreen();
    expect(
      getVisibleScreen().getByRole('button', {name: 'Start'}),
    ).toBeDisabled();
  });

  test('plays through the speaker only after a warning', async () => {
    const {audioStreams} = await openTimecode(
      services => (services.audioStreams.route.output = 'builtIn'),
    );

    await press('Start');
    expect(audioStreams.output).toBeNull();

    await press('Play anyway');
    expect(audioStreams.output).not.toBeNull();
  });

  test('opens the paywall instead of sending after expiry', async () => {
    const {audioStreams, navigator} = await openTimecode(({billing}) =>
      billing.setStatus('expired'),
    );

    await press('Start');

    expect(navigator.visibleScreenId.getValue()).toMatch('Paywall');
    expect(audioStreams.output).toBeNull();
  });

  test('keeps sending while it asks about leaving', async () => {
    const {audioStreams} = await openTimecode();
    await press('Start');

    await pressBack();

    expect(audioStreams.output).not.toBeNull();
  });

  test('stops when the screen is left', async () => {
    const {audioStreams} = await openTimecode();
    await press('Start');

    await pressBack();
    await press('Stop timecode');

    expect(audioStreams.output).toBeNull();
  });

  test('stops in the background, and says so on return', async () => {
    const {audioStreams, lifecycle} = await openTimecode();
    await press('Start');

    await act(async () => lifecycle.isForeground.setValue(false));
    await act(async () => lifecycle.isForeground.setValue(true));

    expect(audioStreams.output).toBeNull();
    expect(getVisibleScreen().getByText('Timecode stopped')).toBeOnTheScreen();
  });

  test('explains a pulled cable', async () => {
    const {audioStreams} = await openTimecode();
    await press('Start');

    await act(async () =>
      audioStreams.stopStream('output', {reason: 'disconnected'}),
    );

    expect(getVisibleScreen().getByText('Cable unplugged')).toBeOnTheScreen();
  });

  test('keeps sending in full screen', async () => {
    const {audioStreams} = await openTimecode();
    await press('Start');

    await press('Full screen');

    expect(
      getVisibleScreen().getByRole('button', {name: 'Exit full screen'}),
    ).toBeOnTheScreen();
    expect(audioStreams.output).not.toBeNull();
  });
});

describe('Receive', () => {
  test('goes from no signal to locked to lost', async () => {
    const services = await openTimecode();
    await press('Receive');
    expect(getVisibleScreen().getByText('No signal')).toBeOnTheScreen();

    deliverTimecode(services);
    expect(getVisibleScreen().getByText('Locked')).toBeOnTheScreen();

    advanceTime(500);
    expect(getVisibleScreen().getByText('Signal lost')).toBeOnTheScreen();
  });

  test('offers the settings when the microphone is denied', async () => {
    const {audioStreams} = await openTimecode(({permissions}) =>
      permissions.deniedNames.add('microphone'),
    );

    await press('Receive');

    expect(
      getVisibleScreen().getByRole('button', {name: 'Open Settings'}),
    ).toBeOnTheScreen();
    expect(audioStreams.input).toBeNull();
  });
});

describe('Jam', () => {
  test('explains why it waits for an off-speed source', async () => {
    const {audioStreams} = await openTimecode();
    await press('Jam');
    await press('Jam to input');

    audioStreams.input?.onSamples([createLtcSamples()], SAMPLE_RATE * 1.1);
    advanceTime(20);

    expect(getVisibleScreen().getByText(/at normal speed/)).toBeOnTheScreen();
  });

  test('keeps the jam when a second one is canceled', async () => {
    const services = await openTimecode();
    await press('Jam');
    await press('Jam to input');
    deliverTimecode(services);

    await press('Jam again');
    await press('Cancel');

    expect(
      getVisibleScreen().getByText('Jammed · running free'),
    ).toBeOnTheScreen();
  });

  test('keeps counting after the source is lost', async () => {
    const services = await openTimecode();
    await press('Receive');
    await press('Jam');
    await press('Jam to input');
    deliverTimecode(services);

    advanceTime(3000);

    expect(getVisibleScreen().getByRole('timer')).toHaveTextContent(
      '10:00:05:00',
    );
  });
});
