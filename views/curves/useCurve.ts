import type {FixtureType} from '../../domain/fixtures/FixtureType';
import {useAppSelector} from '../../store/hooks';
import {selectRecord, selectTable} from '../../store/records/selectors';

export function useCurve(curveId: string | undefined) {
  const curve = useAppSelector(state => selectRecord(state, 'curves', curveId));
  const fixtureType = useAppSelector(
    (state): FixtureType | undefined =>
      selectTable(state, 'fixtureTypes')[curve?.fixtureTypeId ?? ''],
  );
  return {curve, fixtureType};
}
