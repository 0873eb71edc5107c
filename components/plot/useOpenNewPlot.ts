import type {Plot} from '../../domain/plot/records';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {saveRecords} from '../../store/records/thunks';

/** The returned function saves a plot and opens it in the editor. */
export function useOpenNewPlot() {
  const dispatch = useAppDispatch();
  const {openScreen} = useNavigation();
  return function openNewPlot(plot: Plot) {
    dispatch(saveRecords({plots: [plot]}));
    return openScreen('PlotEditor', {plotId: plot.id});
  };
}
