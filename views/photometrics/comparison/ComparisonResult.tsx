import round from 'lodash-es/round';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Columns} from '../../../components/Columns';
import {Section} from '../../../components/Section';
import {getIlluminance} from '../../../domain/photometrics/illuminance';
import type {Profile} from '../../../domain/photometrics/profiles';
import type {ColorName} from '../../../helpers/tokens';
import {describeBasis} from '../describeBasis';
import {FalloffChart} from '../FalloffChart';
import {FigureTable} from '../FigureTable';
import {messages} from '../messages';
import {useExposure} from '../useExposure';
import {useUnits} from '../useUnits';
import {listComparisonRows, listProfileTitles} from './comparisonRows';

const CURVE_STYLES = [
  {color: 'accent', line: 'solid'},
  {color: 'data', line: 'dashed'},
] as const;

function getCellColor(rowIndex: number, columnIndex: number): ColorName {
  if (columnIndex === 0) {
    return 'textMuted';
  }
  return rowIndex === 0 ? CURVE_STYLES[columnIndex - 1].color : 'text';
}

export function ComparisonResult({
  profiles,
  distanceMeters,
}: {
  profiles: [Profile, Profile];
  distanceMeters: number;
}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const {exposure} = useExposure();
  const [firstLux, secondLux] = profiles.map(({output}) =>
    getIlluminance(output, distanceMeters),
  );
  const titles = listProfileTitles(profiles);
  const verdict = formatMessage(messages.verdict, {
    stops: round(Math.abs(Math.log2(firstLux / secondLux)), 1),
    isFirstBrighter: firstLux > secondLux,
  });

  function renderWarning({output}: Profile, index: number) {
    const {isReliable, text} = describeBasis(output, distanceMeters, units);
    return (
      !isReliable && (
        <Banner
          key={index}
          tone="warning"
          title={titles[index]}
          message={text}
        />
      )
    );
  }

  return (
    <Columns
      first={
        <Section title={verdict} footer={formatMessage(messages.compareFooter)}>
          <FigureTable
            rows={listComparisonRows(profiles, {
              distanceMeters,
              units,
              exposure,
            })}
            getCellColor={getCellColor}
          />
          {profiles.map(renderWarning)}
        </Section>
      }
      second={
        <Section title={formatMessage(messages.falloff)}>
          <FalloffChart
            curves={profiles.map(({output}, index) => ({
              ...CURVE_STYLES[index],
              label: titles[index],
              output,
            }))}
            distanceMeters={distanceMeters}
          />
        </Section>
      }
    />
  );
}
