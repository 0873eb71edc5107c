import type {Exposure} from '../../../domain/photometrics/exposure';
import {
  getCandela,
  getIlluminance,
} from '../../../domain/photometrics/illuminance';
import type {Profile} from '../../../domain/photometrics/profiles';
import {intl} from '../../../helpers/intl';
import {
  formatAngles,
  formatCandela,
  formatStop,
  listBeamWidths,
  NO_FIGURE,
  type BeamWidth,
} from '../figureText';
import {messages} from '../messages';
import type {Units} from '../useUnits';

interface Conditions {
  distanceMeters: number;
  units: Units;
  exposure: Exposure | null;
}

/** Two set-ups of one fixture share a name, so they are titled by their details. */
export function listProfileTitles(profiles: Profile[]): string[] {
  const isOneFixture = profiles.every(({name}) => name === profiles[0].name);
  return profiles.map(({name, detail}) => (isOneFixture && detail) || name);
}

/** Returns a heading row, then each figure that at least one profile has. */
export function listComparisonRows(
  profiles: Profile[],
  {distanceMeters, units, exposure}: Conditions,
): string[][] {
  function createRow(
    labelKey: keyof typeof messages,
    getText: (profile: Profile) => string | undefined,
  ): string[][] {
    const texts = profiles.map(getText);
    return texts.some(Boolean)
      ? [
          [
            intl.formatMessage(messages[labelKey]),
            ...texts.map(text => text ?? NO_FIGURE),
          ],
        ]
      : [];
  }

  function createWidthRows(kind: BeamWidth['kind']): string[][] {
    const findAngles = ({output}: Profile) =>
      listBeamWidths(output).find(width => width.kind === kind)?.anglesDeg;
    return [
      ...createRow(`${kind}Angle`, profile => {
        const anglesDeg = findAngles(profile);
        return anglesDeg && formatAngles(anglesDeg);
      }),
      ...createRow(`${kind}Diameter`, profile => {
        const anglesDeg = profile.output.isPeakOffAxis
          ? undefined
          : findAngles(profile);
        return anglesDeg && units.formatDiameters(anglesDeg, distanceMeters);
      }),
    ];
  }

  return [
    ['', ...listProfileTitles(profiles)],
    ...createRow('illuminance', ({output}) =>
      units.formatIlluminance(getIlluminance(output, distanceMeters)),
    ),
    ...createRow('stopHeading', ({output}) =>
      formatStop(getIlluminance(output, distanceMeters), exposure),
    ),
    ...createRow('intensity', ({output}) => formatCandela(getCandela(output))),
    ...(['beam', 'field', 'nominal'] as const).flatMap(createWidthRows),
    ...createRow('figures', ({origin}) =>
      intl.formatMessage(messages[`shortOrigin.${origin}`]),
    ),
  ];
}
