import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {DipSwitchBlock} from '../../components/dip/DipSwitchBlock';
import {FieldRow} from '../../components/forms/Field';
import {readNumberField} from '../../components/forms/readNumberField';
import {TextField} from '../../components/forms/TextField';
import {Readout} from '../../components/Readout';
import {ScrollContent} from '../../components/ScrollContent';
import {isDmxAddress} from '../../domain/dip/dipSwitches';
import {SLOT_COUNT} from '../../domain/patch/address';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';
import {useServices} from '../../services/useServices';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {AddressStepper} from './AddressStepper';
import {BlockOptions} from './BlockOptions';
import {describeSpan, describeValue, readValueField} from './dipText';
import {messages} from './messages';
import {SwitchKeys} from './SwitchKeys';

const FOOTPRINT_RULE = {min: 1, max: SLOT_COUNT, isInteger: true};

export function Dip(initial: ScreenProps['Dip']) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const [{switchCount, isUpsideDown}] = useCalculatorState('dip');
  const [valueText, setValueText] = useState(String(initial.address ?? 0));
  const [footprintText, setFootprintText] = useState(
    String(initial.footprint ?? 1),
  );
  useTopBar({title: formatMessage(messages.title)});

  const {value, error} = readValueField(valueText, switchCount);
  const footprint = readNumberField(footprintText, FOOTPRINT_RULE);
  const address = value !== null && isDmxAddress(value) ? value : null;
  const switchProps = {value: value ?? 0, switchCount, onChange: changeValue};

  function changeValue(nextValue: number) {
    haptics.play('tick');
    setValueText(String(nextValue));
  }

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <Card>
              <Readout
                label={formatMessage(messages.address)}
                value={value === null ? null : String(value)}
                color={address === null ? 'warning' : 'text'}
                caption={describeValue(value)}
              />
              <DipSwitchBlock {...switchProps} isUpsideDown={isUpsideDown} />
              <SwitchKeys {...switchProps} />
            </Card>
          }
          second={
            <>
              <FieldRow>
                <TextField
                  label={formatMessage(messages.address)}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={valueText}
                  error={error}
                  onChangeText={setValueText}
                />
                <TextField
                  {...describeSpan(address, footprint)}
                  label={formatMessage(messages.footprint)}
                  unit={formatMessage(messages.channelUnit)}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={footprintText}
                  onChangeText={setFootprintText}
                />
              </FieldRow>
              <BlockOptions />
            </>
          }
        />
      </ScrollContent>
      <AddressStepper
        address={address}
        footprint={footprint.value}
        onChange={changeValue}
      />
    </>
  );
}
