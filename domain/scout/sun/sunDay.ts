import range from 'lodash-es/range';
import {getPosition, getTimes} from 'suncalc';
import type {Coordinates} from './Coordinates';
import {convertToLocalTimeMs, findTimeZone} from './timeZones';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const COMPASS_POINTS =
  'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

export interface SunPosition {
  timeMs: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  elevationDeg: number;
}

/** An event is null on a day when it does not occur. */
export interface SunDay {
  /** The IANA zone in which to show the times. */
  timeZone: string;
  dawn: SunPosition | null;
  sunrise: SunPosition | null;
  /** The sun is 6° above the horizon at both of these. */
  goldenHourEnd: SunPosition | null;
  goldenHourStart: SunPosition | null;
  noon: SunPosition;
  sunset: SunPosition | null;
  dusk: SunPosition | null;
  /** At each whole local hour while the sun is up. */
  hours: SunPosition[];
}

/** date is the calendar day at the coordinates, as YYYY-MM-DD. */
export function calculateSunDay(
  date: string,
  {latitudeDeg, longitudeDeg}: Coordinates,
): SunDay {
  const timeZone = findTimeZone({latitudeDeg, longitudeDeg});
  const utcNoonMs = Date.parse(`${date}T12:00:00Z`);
  const utcOffsetMs = convertToLocalTimeMs(utcNoonMs, timeZone) - utcNoonMs;
  const localNoonMs = utcNoonMs - utcOffsetMs;
  const times = getTimes(new Date(localNoonMs), latitudeDeg, longitudeDeg);

  function locateSun(time: Date): SunPosition {
    const {azimuth, altitude} = getPosition(time, latitudeDeg, longitudeDeg);
    return {
      timeMs: time.getTime(),
      bearingDeg: azimuth,
      elevationDeg: altitude,
    };
  }

  /** Rounds to the nearest minute, as an almanac does. */
  function locateEvent(time: Date): SunPosition {
    return locateSun(
      new Date(Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS),
    );
  }

  return {
    timeZone,
    dawn: times.dawn && locateEvent(times.dawn),
    sunrise: times.sunrise && locateEvent(times.sunrise),
    goldenHourEnd: times.goldenHourEnd && locateEvent(times.goldenHourEnd),
    goldenHourStart: times.goldenHour && locateEvent(times.goldenHour),
    noon: locateEvent(times.solarNoon),
    sunset: times.sunset && locateEvent(times.sunset),
    dusk: times.dusk && locateEvent(times.dusk),
    hours: range(-12, 12)
      .map(hour => locateSun(new Date(localNoonMs + hour * HOUR_MS)))
      .filter(position => position.elevationDeg >= 0),
  };
}

/** Returns degrees and the nearest compass point, such as "127° SE". */
export function formatBearing(bearingDeg: number): string {
  const pointIndex = Math.round((bearingDeg / 360) * COMPASS_POINTS.length);
  return `${Math.round(bearingDeg) % 360}° ${COMPASS_POINTS[pointIndex % COMPASS_POINTS.length]}`;
}

export function formatElevation(elevationDeg: number): string {
  return `${Math.round(elevationDeg)}°`;
}
