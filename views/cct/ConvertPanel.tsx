import round from 'lodash-es/round';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {FieldRow} from '../../components/forms/Field';
import {readNumberField} from '../../components/forms/readNumberField';
import {TextField} from '../../components/forms/TextField';
import {Readout} from '../../components/Readout';
import {ScrollContent} from '../../components/ScrollContent';
import {
  convertKelvinToMired,
  convertMiredToKelvin,
  MAX_KELVIN,
  MIN_KELVIN,
} from '../../domain/cct/colorTemperature';
import {KelvinField, readKelvinField} from './kelvinFields';
import {KelvinScale} from './KelvinScale';
import {messages} from './messages';
import {TypicalSources} from './TypicalSources';

const MIRED_RULE = {
  min: convertKelvinToMired(MAX_KELVIN),
  max: convertKelvinToMired(MIN_KELVIN),
};

function convertKelvinText(text: string) {
  const {value, error} = readKelvinField(text);
  return {
    error,
    kelvin: value,
    resultText:
      value === null ? null : String(round(convertKelvinToMired(value), 1)),
  };
}

function convertMiredText(text: string) {
  const {value, error} = readNumberField(text, MIRED_RULE);
  const kelvin = value === null ? null : convertMiredToKelvin(value);
  return {
    error,
    kelvin,
    resultText: kelvin === null ? null : String(round(kelvin)),
  };
}

export function ConvertPanel() {
  const {formatMessage} = useIntl();
  const [{isKelvin, text}, setEntry] = useState({isKelvin: true, text: '5600'});
  const {kelvin, resultText, error} = isKelvin
    ? convertKelvinText(text)
    : convertMiredText(text);
  const typedField = {value: text, error};
  const resultField = {value: resultText ?? ''};
  const formula = isKelvin
    ? messages.conversionFromKelvin
    : messages.conversionFromMired;
  const chooseKelvin = (value: number) =>
    setEntry({isKelvin: true, text: String(value)});

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={
          <>
            <Card>
              <Readout
                label={formatMessage(messages.result)}
                value={resultText}
                unit={isKelvin ? formatMessage(messages.miredUnit) : 'K'}
                caption={formatMessage(formula, {
                  value: error ? '…' : text.trim(),
                })}
              />
              <KelvinScale kelvin={kelvin} onChange={chooseKelvin} />
            </Card>
            <FieldRow>
              <KelvinField
                {...(isKelvin ? typedField : resultField)}
                label={formatMessage(messages.kelvin)}
                onChangeText={nextText =>
                  setEntry({isKelvin: true, text: nextText})
                }
              />
              <TextField
                {...(isKelvin ? resultField : typedField)}
                label={formatMessage(messages.mired)}
                inputMode="decimal"
                selectTextOnFocus
                onChangeText={nextText =>
                  setEntry({isKelvin: false, text: nextText})
                }
              />
            </FieldRow>
          </>
        }
        second={<TypicalSources onChoose={chooseKelvin} />}
      />
    </ScrollContent>
  );
}
