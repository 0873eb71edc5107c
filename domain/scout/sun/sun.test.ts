import fc from 'fast-check';
import {formatCoordinates, parseCoordinates} from './parseCoordinates';
import {calculateSunDay, formatBearing} from './sunDay';
import {listSunEvents} from './sunEvents';
import {layOutSunPath} from './sunPath';
import {formatLocalTime} from './timeZones';

const LONDON = {latitudeDeg: 51.5074, longitudeDeg: -0.1278};
const SYDNEY = {latitudeDeg: -33.8688, longitudeDeg: 151.2093};
const TROMSO = {latitudeDeg: 69.6492, longitudeDeg: 18.9553};
const AXIAL_TILT_DEG = 23.44;

test.each([
  '-33.85, 151.2',
  '-33.85 151.2',
  ' (−33.85,151.2) ',
  '-33,85; 151,2',
  '-33,85, 151,2',
  '33.85° S, 151.2° E',
  's33.85 e151.2',
  'Lat: -33.85, Long: 151.2',
  'Latitude -33.85\nLongitude 151.2',
  '151.2E 33.85S',
  '33°51\'00.0"S 151°12\'00.0"E',
  '33°51′S 151°12′E',
  'geo:-33.85,151.2?z=17',
  'https://maps.apple.com/?ll=-33.85%2C151.2&q=Pin',
  'https://www.google.com/maps/place/Hall/@-33.9,151.1,17z/data=!3d-33.85!4d151.2',
  'https://www.openstreetmap.org/#map=17/-33.85/151.2',
])('parses the coordinates %s', text => {
  expect(parseCoordinates(text)).toEqual({
    latitudeDeg: -33.85,
    longitudeDeg: 151.2,
  });
});

test.each([
  '',
  '51.5',
  '91, 0',
  '0, 181',
  '51°61′N 0°W',
  '51N 2N',
  '12 Mill Street 4',
  '1.5 2.5 3.5 4.5',
  'https://maps.app.goo.gl/a1b2',
])('rejects the coordinates %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('parses any coordinates that it formats', () => {
  const createAngle = (maxDeg: number) =>
    fc
      .integer({min: -maxDeg * 1e5, max: maxDeg * 1e5})
      .map(value => value / 1e5);
  fc.assert(
    fc.property(
      createAngle(90),
      createAngle(180),
      (latitudeDeg, longitudeDeg) => {
        expect(
          parseCoordinates(formatCoordinates({latitudeDeg, longitudeDeg})),
        ).toEqual({latitudeDeg, longitudeDeg});
      },
    ),
    {seed: 7},
  );
});

test('gives the almanac times for London at midsummer, in British Summer Time', () => {
  expect(listSunEvents(calculateSunDay('2027-06-21', LONDON))).toEqual(
    expect.arrayContaining([
      {name: 'sunrise', time: '04:43', angle: '49° NE'},
      {
        name: 'sunset',
        time: expect.stringMatching(/^21:2[12]$/),
        angle: '311° NW',
      },
    ]),
  );
});

test('puts the winter noon sun due north of Sydney, at 90° less latitude and axial tilt', () => {
  const {noon} = calculateSunDay('2027-06-21', SYDNEY);

  expect(formatBearing(noon.bearingDeg)).toBe('0° N');
  expect(noon.elevationDeg).toBeCloseTo(
    90 + SYDNEY.latitudeDeg - AXIAL_TILT_DEG,
    1,
  );
});

test('lists whole local hours in a zone with a half-hour offset', () => {
  const day = calculateSunDay('2027-03-21', {
    latitudeDeg: 19.076,
    longitudeDeg: 72.8777,
  });

  expect(formatLocalTime(day.hours[0].timeMs, day.timeZone)).toBe('07:00');
});

test('uses the local calendar day east of the date line', () => {
  const {noon} = calculateSunDay('2027-01-09', {
    latitudeDeg: -13.83,
    longitudeDeg: -171.76,
  });

  // Samoa keeps UTC+13.
  expect(new Date(noon.timeMs).toISOString()).toMatch(/^2027-01-08T23/);
});

test.each([
  ['2027-06-21', 24],
  ['2027-12-21', 0],
])(
  'has no sunrise in the Arctic on %s, and %i hours of sun',
  (date, expectedHourCount) => {
    const {sunrise, hours} = calculateSunDay(date, TROMSO);

    expect([sunrise, hours.length]).toEqual([null, expectedHourCount]);
  },
);

test('draws the London winter sun from south-east to south-west', () => {
  const {center, horizonPoints} = layOutSunPath(
    calculateSunDay('2027-01-09', LONDON),
    100,
  );

  expect(horizonPoints.map(({x, y}) => [x > center.x, y > center.y])).toEqual([
    [true, true],
    [false, true],
  ]);
});

describe('on a system whose Intl lacks a time zone', () => {
  const {DateTimeFormat} = Intl;

  beforeEach(() => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (/^Etc|Kyiv/.test(options?.timeZone ?? '')) {
        throw new RangeError('Incorrect timeZone information provided');
      }
      return new DateTimeFormat(locale, {
        timeZone: 'Europe/Lisbon',
        ...options,
      });
    });
  });

  afterEach(() => jest.restoreAllMocks());

  test('uses the device zone for coordinates at sea', () => {
    expect(
      calculateSunDay('2027-06-21', {latitudeDeg: 34.05, longitudeDeg: -12})
        .timeZone,
    ).toBe('Europe/Lisbon');
  });

  test('uses the former name of a renamed zone', () => {
    expect(
      calculateSunDay('2027-06-21', {latitudeDeg: 50.45, longitudeDeg: 30.52})
        .timeZone,
    ).toBe('Europe/Kiev');
  });
});
