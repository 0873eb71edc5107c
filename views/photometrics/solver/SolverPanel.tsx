import {useIntl} from 'react-intl';
import {Separator} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {Field} from '../../../components/forms/Field';
import {ScrollContent} from '../../../components/ScrollContent';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useIsWideLayout} from '../../../helpers/theme';
import {useIsLandscapePhone} from '../../../helpers/useIsLandscapePhone';
import {useCalculatorState} from '../../../store/calculators/useCalculatorState';
import {messages} from '../messages';
import {BeamCard} from './BeamCard';
import {CameraFields} from './CameraFields';
import {Falloff} from './Falloff';
import {LevelUnitControl} from './LevelUnitControl';
import {ModifierField} from './ModifierField';
import {SolverFields} from './SolverFields';
import {SolverReadout} from './SolverReadout';
import {useSolver} from './useSolver';

const UNKNOWNS = ['illuminance', 'distance', 'intensity'] as const;

export function SolverPanel({onOpenModifiers}: {onOpenModifiers: () => void}) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const isReadoutPinned = !useIsLandscapePhone();
  const [inputs, changeInputs] = useCalculatorState('solver');
  const solver = useSolver();
  const readout = (
    <SolverReadout unknown={inputs.unknown} solution={solver.solution} />
  );
  const falloff = solver.solution && <Falloff solution={solver.solution} />;
  return (
    <>
      {/* The result stays in view above the fields and the keyboard. */}
      {isReadoutPinned && (
        <>
          {readout}
          <Separator />
        </>
      )}
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              {!isReadoutPinned && readout}
              <BeamCard solution={solver.solution} />
              {isWide && falloff}
            </>
          }
          second={
            <>
              <Field label={formatMessage(messages.solveFor)}>
                <SegmentedControl
                  label={formatMessage(messages.solveFor)}
                  options={UNKNOWNS.map(value => ({
                    value,
                    label: formatMessage(messages[value]),
                  }))}
                  value={inputs.unknown}
                  onChange={unknown => changeInputs({unknown})}
                />
              </Field>
              <SolverFields solver={solver} />
              <ModifierField onPress={onOpenModifiers} />
              <LevelUnitControl />
              <CameraFields />
              {!isWide && falloff}
            </>
          }
        />
      </ScrollContent>
    </>
  );
}
