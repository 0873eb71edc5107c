import {useAppSelector} from '../store/hooks';
import {selectPatch} from '../store/patch/selectors';
import {selectCurrentShow} from '../store/records/selectors';

/** The patch is empty when there is no current show. */
export function useCurrentPatch() {
  const show = useAppSelector(selectCurrentShow);
  const patch = useAppSelector(state => selectPatch(state, show?.id));
  return {show, patch};
}
