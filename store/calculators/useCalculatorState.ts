import {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks';
import {calculatorChanged, type CalculatorsState} from './slice';

/** Returns one tool's stored inputs, and a function that changes some of them. */
export function useCalculatorState<Name extends keyof CalculatorsState>(
  name: Name,
) {
  const dispatch = useAppDispatch();
  const inputs: CalculatorsState[Name] = useAppSelector(
    state => state.calculators[name],
  );
  const changeInputs = useCallback(
    (changes: Partial<CalculatorsState[Name]>) => {
      dispatch(calculatorChanged({name, changes}));
    },
    [dispatch, name],
  );
  return [inputs, changeInputs] as const;
}
