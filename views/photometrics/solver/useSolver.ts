import {readNumberField} from '../../../components/forms/readNumberField';
import {solveProblem} from '../../../domain/photometrics/solver';
import {selectProfile} from '../../../store/calculators/selectors';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {useAppSelector} from '../../../store/hooks';
import {
  ANGLE_RULE,
  CANDELA_RULE,
  INCIDENCE_RULE,
  LEVEL_RULE,
  readFieldAngle,
} from '../fieldRules';
import {useModifiers} from '../useModifiers';
import {useUnits} from '../useUnits';

/** solution is null while a field that it needs is invalid. */
export function useSolver() {
  const [inputs] = useCalculatorState('solver');
  const profile = useAppSelector(state =>
    selectProfile(state, inputs.profileId),
  );
  const units = useUnits();
  const {transmission} = useModifiers();

  const candela = readNumberField(inputs.candelaText, CANDELA_RULE);
  const beamAngle = readNumberField(inputs.beamAngleText, ANGLE_RULE);
  const fieldAngle = readFieldAngle(inputs.fieldAngleText, beamAngle.value);
  const distance = units.readDistanceField(inputs.distanceText);
  const illuminance = readNumberField(inputs.illuminanceText, LEVEL_RULE);
  const incidence = readNumberField(inputs.incidenceText, INCIDENCE_RULE);
  const fields = {
    candela,
    beamAngle,
    fieldAngle,
    distance,
    illuminance,
    incidence,
  };
  if (incidence.value === null || transmission === null) {
    return {profile, fields, solution: null};
  }

  const {unknown} = inputs;
  const typedAngles = {
    beamAngleDeg: beamAngle.value ?? undefined,
    fieldAngleDeg: fieldAngle.value ?? undefined,
  };
  const typedOutput = candela.value === null ? null : {candela: candela.value};
  const solution = solveProblem({
    output: unknown === 'intensity' ? null : (profile?.output ?? typedOutput),
    distanceMeters: unknown === 'distance' ? null : distance.value,
    lux:
      unknown === 'illuminance' || illuminance.value === null
        ? null
        : illuminance.value * units.luxPerUnit,
    incidenceDeg: incidence.value,
    transmission,
  });
  const hasTypedAngles = !profile || unknown === 'intensity';
  return {
    profile,
    fields,
    solution:
      solution && hasTypedAngles
        ? {...solution, output: {...solution.output, ...typedAngles}}
        : solution,
  };
}

export type Solver = ReturnType<typeof useSolver>;
