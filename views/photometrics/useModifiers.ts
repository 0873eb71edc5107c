import {readNumberField} from '../../components/forms/readNumberField';
import {getTotalTransmission} from '../../domain/gels/gels';
import {getDimmerTransmission} from '../../domain/photometrics/solver';
import {selectModifierStack} from '../../store/calculators/selectors';
import {useCalculatorState} from '../../store/calculators/useCalculatorState';
import {useAppSelector} from '../../store/hooks';
import {DIMMER_RULE} from './fieldRules';

/** transmission includes the dimmer, and is null while its level is invalid. */
export function useModifiers() {
  const [{dimmerText, dimmerCurve}] = useCalculatorState('modifiers');
  const gels = useAppSelector(selectModifierStack);
  const dimmer = readNumberField(dimmerText, DIMMER_RULE);
  const transmission =
    dimmer.value === null
      ? null
      : getTotalTransmission(gels) *
        getDimmerTransmission(dimmer.value, dimmerCurve);
  return {gels, dimmer, transmission};
}
