import {SAMPLE_IES_TEXT} from '../../dev/samples/sampleIes';
import {GENERIC_FIXTURES} from '../../domain/fixtures/genericFixtures';
import {selectRecords} from '../../store/records/selectors';
import {
  fillField,
  flushUpdates,
  getVisibleScreen,
  launchApp,
  press,
} from '../../test/launchApp';

const getReadout = () => getVisibleScreen().getByRole('status');

/** The solver starts with 20,000 cd at 5 m, which gives 800 lx. */
async function openPhotometrics(options?: Parameters<typeof launchApp>[0]) {
  const app = await launchApp(options);
  await app.openScreen('Photometrics');
  return app;
}

async function pickProfile(fieldLabel: string, query: string, name: RegExp) {
  await press(fieldLabel);
  await fillField('Search fixtures', query);
  await press(name);
}

async function enterReadings(readings: [distance: string, level: string][]) {
  await press('Profiles');
  await press('Add profile');
  await press(/^Enter meter readings/);
  await fillField('Name', 'Book light');
  await press('Add reading');
  for (const [index, [distance, level]] of readings.entries()) {
    await fillField(`Distance ${index + 1}`, distance);
    await fillField(`Level ${index + 1}`, level);
  }
  await press('Save');
}

describe('Solver', () => {
  test('reads a throw with a decimal comma, and warns that it is too near', async () => {
    await openPhotometrics();

    await fillField('Throw', '2,5');

    expect(getReadout()).toHaveTextContent('3,200 lx');
    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(
      /inverse square is unreliable/,
    );
  });

  test('adds its result to the scout that opened it', async () => {
    const {store, openScreen} = await launchApp();
    const scoutTab = {scoutId: 'scout', tabId: 'tab'};
    await openScreen('Photometrics', {scoutTab});

    await press('Add to scout');

    // N² = 800 lx × ISO 800 × 1/48 s ÷ 250, so N is 7.3.
    expect(selectRecords(store.getState(), 'scoutBlocks')).toMatchObject([
      {
        ...scoutTab,
        body: '# Exposure\n• 20,000 cd\n• 800 lx at 5 m\n• f/5.6 +0.7 at ISO 800, 24 fps, 180°',
      },
    ]);
  });

  test('marks a falloff row that is too near for inverse square', async () => {
    await openPhotometrics();

    expect(getVisibleScreen().getByText('2.5 m *')).toBeOnTheScreen();
  });

  test('explains a throw of zero and shows no result', async () => {
    await openPhotometrics();

    await fillField('Throw', '0');

    expect(getVisibleScreen().getByRole('alert')).toHaveTextContent(/0\.01 m/);
    expect(getReadout()).toHaveTextContent('—');
  });

  test('finds the distance for a shooting stop', async () => {
    await openPhotometrics();
    await press('Distance');

    await press('f/4');

    // f/4 needs 240 lx at ISO 800 and 1/48 s.
    expect(getReadout()).toHaveTextContent('9.13 m');
  });

  test("uses a catalog fixture's measured table", async () => {
    await openPhotometrics();

    await pickProfile('Fixture', 's60 intensifier 5600', /^ARRI SkyPanel/);

    expect(getReadout()).toHaveTextContent('875 lx');
  });

  test("opens on a downloaded fixture's beam data", async () => {
    const beam = {
      beamAngleDeg: 120,
      fieldAngleDeg: null,
      luminousFluxLumens: 2500 * Math.PI,
      colorTemperatureKelvin: null,
    };
    const fixtureType = {...GENERIC_FIXTURES.dimmer, beam};
    const {openScreen} = await launchApp({
      records: {fixtureTypes: [fixtureType]},
    });

    await openScreen('Photometrics', {fixtureTypeId: fixtureType.id});

    expect(getReadout()).toHaveTextContent('100 lx');
  });

  test('allows for a scrim, a custom modifier and the dimmer together', async () => {
    await openPhotometrics();
    await press('Modifiers');
    await press('Add modifier');
    await fillField('Name or number', 'double scrim');
    await press(/^Double wire scrim/);
    await press('New custom');
    await fillField('Name', 'Silk');
    await fillField('Light loss', '2');
    await press('Save');
    await fillField('Dimmer level', '50');

    await press('Solver');

    expect(getReadout()).toHaveTextContent('50 lx');
    expect(getVisibleScreen().getByText(/with modifiers$/)).toBeOnTheScreen();
  });
});

describe('Profiles', () => {
  test('lists checked figures before unchecked ones', async () => {
    await openPhotometrics();
    await press('Profiles');

    await fillField('Search fixtures', 'source four 36 750');

    expect(
      getVisibleScreen()
        .getAllByText(/checked.* · \d/i)
        .map(heading => heading.props.children),
    ).toEqual([
      expect.stringMatching(/^Checked against the manufacturer/),
      expect.stringMatching(/^Not yet checked/),
    ]);
  });

  test('stores meter readings nearest first', async () => {
    const {store} = await openPhotometrics();

    await enterReadings([
      ['4', '250'],
      ['1,5', '1400'],
    ]);

    expect(
      Object.values(store.getState().records.tables.photometricProfiles),
    ).toMatchObject([
      {
        name: 'Book light',
        output: {
          readings: [
            {distanceMeters: 1.5, lux: 1400},
            {distanceMeters: 4, lux: 250},
          ],
        },
      },
    ]);
  });

  test('solves with newly entered meter readings', async () => {
    await openPhotometrics();
    await enterReadings([
      ['2', '900'],
      ['5', '160'],
    ]);

    await press('Solver');

    expect(getReadout()).toHaveTextContent('160 lx');
  });

  test('refuses a farther reading that is brighter', async () => {
    await openPhotometrics();

    await enterReadings([
      ['2', '250'],
      ['4', '300'],
    ]);

    expect(
      getVisibleScreen().getByText('Each farther reading must be dimmer'),
    ).toBeOnTheScreen();
  });

  test('solves with an IES file that arrives through the import screen', async () => {
    const {services, openScreen} = await openPhotometrics();
    await services.fileStore.writeText('tmp/incoming', SAMPLE_IES_TEXT);
    await openScreen('Import', {
      file: {path: 'tmp/incoming', name: 'Fresnel.ies'},
    });
    await flushUpdates();

    await press('Add profile');
    await fillField('Throw', '10');

    expect(
      getVisibleScreen().getByText(/^Fresnel 650 Mid focus/),
    ).toBeOnTheScreen();
    expect(getVisibleScreen().getByText('5.36 m')).toBeOnTheScreen();
  });

  test('names the file and the cause when an IES file is cut short', async () => {
    const {services} = await openPhotometrics();
    services.filePicker.nextFiles.push({
      name: 'Cut.ies',
      bytes: Buffer.from(SAMPLE_IES_TEXT.slice(0, -20)),
    });
    await press('Profiles');
    await press('Add profile');

    await press(/^Import an IES file/);

    expect(
      await getVisibleScreen().findByText('Couldn’t import “Cut.ies”'),
    ).toBeOnTheScreen();
    expect(getVisibleScreen().getByText(/stops early/)).toBeOnTheScreen();
  });

  test('compares two fixtures in stops', async () => {
    const {openScreen} = await launchApp();
    await openScreen('ProfileComparison');

    await pickProfile('First fixture', 'par64 mfl', /^MFL/);
    await pickProfile('Second fixture', 'par64 nsp', /^NSP/);

    // 200,833 cd against 81,183 cd.
    expect(
      getVisibleScreen().getByText('The second is 1.3 stops brighter'),
    ).toBeOnTheScreen();
  });
});
