import SunOutlined from '@ant-design/icons-svg/es/asn/SunOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {TextField} from '../../../components/forms/TextField';
import {ScrollContent} from '../../../components/ScrollContent';
import {Section} from '../../../components/Section';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {StateView} from '../../../components/states/StateView';
import {formatShortDate, parseDate} from '../../../domain/scout/dates';
import type {Scout} from '../../../domain/scout/records';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../../domain/scout/sun/parseCoordinates';
import {calculateSunDay} from '../../../domain/scout/sun/sunDay';
import {formatTimeZone} from '../../../domain/scout/sun/sunEvents';
import {useIsWideLayout} from '../../../helpers/theme';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useServices} from '../../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {updateRecord} from '../../../store/records/thunks';
import {DateField} from '../DateField';
import {messages} from './messages';
import {SunPathChart} from './SunPathChart';
import {SunHours, SunTimes} from './SunTables';

export function ScoutSun({scoutId}: ScoutsScreenProps['ScoutSun']) {
  const {formatMessage} = useIntl();
  const scout = useAppSelector(state => selectRecord(state, 'scouts', scoutId));
  useTopBar({title: formatMessage(messages.title), subtitle: scout?.title});
  return scout ? <SunPlanner scout={scout} /> : <MissingRecordState />;
}

function SunPlanner({scout}: {scout: Scout}) {
  const {formatMessage} = useIntl();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const [initialCoordinates] = useState(scout.coordinates);
  const [coordinatesText, setCoordinatesText] = useState(
    scout.coordinates ? formatCoordinates(scout.coordinates) : '',
  );
  const [dateText, setDateText] = useState(formatShortDate(scout.date));
  const coordinates = parseCoordinates(coordinatesText);
  const date = parseDate(dateText, clock.getTimeMs());
  const day =
    coordinates && date ? calculateSunDay(date, coordinates) : undefined;
  const isInvalid = !coordinates && coordinatesText.trim() !== '';

  function changeCoordinates(text: string) {
    setCoordinatesText(text);
    // A prefix of invalid text can be valid, and must not remain saved.
    const savedCoordinates =
      text.trim() === ''
        ? null
        : (parseCoordinates(text) ?? initialCoordinates);
    dispatch(updateRecord('scouts', scout.id, {coordinates: savedCoordinates}));
  }

  const fields = (
    <>
      <TextField
        label={formatMessage(messages.coordinates)}
        placeholder={formatMessage(messages.coordinatesPlaceholder)}
        hint={
          day
            ? formatMessage(messages.timeZone, {
                timeZone: formatTimeZone(day.timeZone),
              })
            : formatMessage(messages.coordinatesHint)
        }
        error={
          isInvalid
            ? formatMessage(
                coordinatesText.includes('://')
                  ? messages.linkInvalid
                  : messages.coordinatesInvalid,
              )
            : undefined
        }
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        selectTextOnFocus
        value={coordinatesText}
        onChangeText={changeCoordinates}
      />
      <DateField text={dateText} onChangeText={setDateText} />
      {date && date !== scout.date && (
        <Button
          label={formatMessage(messages.useDate)}
          onPress={() => dispatch(updateRecord('scouts', scout.id, {date}))}
        />
      )}
    </>
  );
  const chart = day && (
    <Section
      title={formatMessage(messages.path)}
      footer={formatMessage(messages.pathFooter)}>
      <Card>
        <SunPathChart day={day} />
      </Card>
    </Section>
  );
  const results = day ? (
    <>
      <SunTimes day={day} />
      {!isWide && chart}
      {day.hours.length > 0 && <SunHours day={day} />}
    </>
  ) : (
    <StateView
      icon={SunOutlined}
      title={formatMessage(messages.emptyTitle)}
      message={formatMessage(messages.emptyMessage)}
    />
  );

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={
          <>
            {fields}
            {isWide && chart}
          </>
        }
        second={results}
      />
    </ScrollContent>
  );
}
