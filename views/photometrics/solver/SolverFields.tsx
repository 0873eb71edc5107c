import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {TextField} from '../../../components/forms/TextField';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {messages} from '../messages';
import {ProfileField} from '../profiles/ProfileField';
import {useUnits} from '../useUnits';
import {StopChips} from './StopChips';
import type {Solver} from './useSolver';

export function SolverFields({solver: {profile, fields}}: {solver: Solver}) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const [inputs, changeInputs] = useCalculatorState('solver');
  const {unknown} = inputs;

  function bindField(
    name: keyof Solver['fields'],
    labelKey: keyof typeof messages,
  ) {
    return {
      label: formatMessage(messages[labelKey]),
      selectTextOnFocus: true,
      value: inputs[`${name}Text`],
      error: fields[name].error,
      onChangeText: (text: string) => changeInputs({[`${name}Text`]: text}),
    };
  }

  const distanceField = (
    <TextField
      {...bindField('distance', 'throwDistance')}
      {...units.distanceInputProps}
    />
  );
  const levelField = (
    <TextField
      {...bindField('illuminance', 'targetLevel')}
      unit={units.levelSymbol}
      inputMode="decimal"
    />
  );

  return (
    <>
      <FieldRow>
        {unknown === 'illuminance' ? distanceField : levelField}
        <TextField
          {...bindField('incidence', 'incidence')}
          unit="°"
          inputMode="decimal"
        />
      </FieldRow>
      {unknown !== 'illuminance' && <StopChips />}
      {unknown === 'intensity' ? (
        distanceField
      ) : (
        <ProfileField
          label={formatMessage(messages.fixture)}
          placeholder={formatMessage(messages.typedFigures)}
          hint={profile && formatMessage(messages[`origin.${profile.origin}`])}
          profile={profile}
          onChange={profileId => changeInputs({profileId})}
          onClear={() => changeInputs({profileId: null})}
        />
      )}
      {!profile && unknown !== 'intensity' && (
        <TextField
          {...bindField('candela', 'peakIntensity')}
          unit="cd"
          inputMode="decimal"
        />
      )}
      {(!profile || unknown === 'intensity') && (
        <FieldRow>
          <TextField
            {...bindField('beamAngle', 'beamAngle')}
            unit="°"
            inputMode="decimal"
          />
          <TextField
            {...bindField('fieldAngle', 'fieldAngle')}
            unit="°"
            inputMode="decimal"
          />
        </FieldRow>
      )}
    </>
  );
}
