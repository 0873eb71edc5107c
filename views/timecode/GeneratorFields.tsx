import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {NativePickerField} from '../../components/forms/NativePickerField';
import {TextField} from '../../components/forms/TextField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {FRAME_RATE_NAMES} from '../../domain/timecode/frameRates';
import {formatUserBits} from '../../domain/timecode/timecodeText';
import {messages} from './messages';
import {useTimecodeFields} from './useTimecodeFields';

export function GeneratorFields() {
  const {formatMessage} = useIntl();
  const {inputs, changeInputs, startError} = useTimecodeFields();
  const lagsWallClock =
    inputs.startsAtTimeOfDay &&
    ['23.976', '29.97'].includes(inputs.frameRateName);
  return (
    <>
      <NativePickerField
        label={formatMessage(messages.frameRate)}
        options={FRAME_RATE_NAMES.map(value => ({
          value,
          label: formatMessage(messages[`rate.${value}`]),
        }))}
        value={inputs.frameRateName}
        onChange={frameRateName => changeInputs({frameRateName})}
      />
      <Field
        label={formatMessage(messages.startFrom)}
        hint={lagsWallClock ? formatMessage(messages.slowRateHint) : undefined}>
        <SegmentedControl
          label={formatMessage(messages.startFrom)}
          options={[
            {value: false, label: formatMessage(messages.setTime)},
            {value: true, label: formatMessage(messages.timeOfDay)},
          ]}
          value={inputs.startsAtTimeOfDay}
          onChange={startsAtTimeOfDay => changeInputs({startsAtTimeOfDay})}
        />
      </Field>
      {!inputs.startsAtTimeOfDay && (
        <TextField
          label={formatMessage(messages.startTime)}
          hint={formatMessage(messages.startTimeHint)}
          inputMode="decimal"
          selectTextOnFocus
          value={inputs.startText}
          error={startError}
          onChangeText={startText => changeInputs({startText})}
        />
      )}
    </>
  );
}

export function UserBitsField() {
  const {formatMessage} = useIntl();
  const {inputs, changeInputs, userBitsError} = useTimecodeFields();
  return (
    <TextField
      label={formatMessage(messages.userBits)}
      placeholder={formatUserBits(0)}
      autoCapitalize="characters"
      value={inputs.userBitsText}
      error={userBitsError}
      onChangeText={userBitsText => changeInputs({userBitsText})}
    />
  );
}
