import {
  formatBearing,
  formatElevation,
  type SunDay,
  type SunPosition,
} from './sunDay';
import {formatLocalTime} from './timeZones';

export const SUN_EVENT_LABELS = {
  dawn: 'First light',
  sunrise: 'Sunrise',
  morningGoldenHour: 'Morning golden hour',
  allDayGoldenHour: 'Golden light all day',
  noon: 'Highest',
  eveningGoldenHour: 'Evening golden hour',
  sunset: 'Sunset',
  dusk: 'Last light',
};

interface SunEvent {
  name: keyof typeof SUN_EVENT_LABELS;
  /** A local time, or a range of two. */
  time: string;
  /** The bearing at the horizon, or the elevation at noon. */
  angle?: string;
}

/** Lists the events that occur on day, in order. */
export function listSunEvents(day: SunDay): SunEvent[] {
  const {dawn, sunrise, goldenHourEnd, noon, goldenHourStart, sunset, dusk} =
    day;
  const formatTimes = (...positions: SunPosition[]) =>
    positions
      .map(({timeMs}) => formatLocalTime(timeMs, day.timeZone))
      .join('–');
  const events: (SunEvent | null | false)[] = [
    dawn && {name: 'dawn', time: formatTimes(dawn)},
    sunrise && {
      name: 'sunrise',
      time: formatTimes(sunrise),
      angle: formatBearing(sunrise.bearingDeg),
    },
    sunrise &&
      goldenHourEnd && {
        name: 'morningGoldenHour',
        time: formatTimes(sunrise, goldenHourEnd),
      },
    sunrise &&
      sunset &&
      !goldenHourEnd && {
        name: 'allDayGoldenHour',
        time: formatTimes(sunrise, sunset),
      },
    {
      name: 'noon',
      time: formatTimes(noon),
      angle: formatElevation(noon.elevationDeg),
    },
    goldenHourStart &&
      sunset && {
        name: 'eveningGoldenHour',
        time: formatTimes(goldenHourStart, sunset),
      },
    sunset && {
      name: 'sunset',
      time: formatTimes(sunset),
      angle: formatBearing(sunset.bearingDeg),
    },
    dusk && {name: 'dusk', time: formatTimes(dusk)},
  ];
  return events.filter(event => !!event);
}

/** Returns the time, the bearing and the elevation. */
export function formatSunPosition(
  {timeMs, bearingDeg, elevationDeg}: SunPosition,
  timeZone: string,
): string[] {
  return [
    formatLocalTime(timeMs, timeZone),
    formatBearing(bearingDeg),
    formatElevation(elevationDeg),
  ];
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ');
}
