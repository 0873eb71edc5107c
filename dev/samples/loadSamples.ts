/// <reference types="vite/client" />
import {
  listTableRecords,
  mergeBatches,
  type RecordBatch,
} from '../../domain/records/tables';
import type {Services} from '../../services/Services';
import type {AppStore} from '../../store/createAppStore';
import {saveRecords} from '../../store/records/thunks';
import {settingsChanged} from '../../store/settings';
import {dataControl} from '../stand-ins/core/browserDatabase';

/** Each *.sample.ts file exports one as createSample. It writes its files and returns its records. */
type CreateSample = (services: Services) => RecordBatch | Promise<RecordBatch>;

const sampleFactories = import.meta.glob<CreateSample>('./*.sample.ts', {
  eager: true,
  import: 'createSample',
});

/** Fills an empty sample database. Its first show becomes the current show. */
export async function loadSamples(
  store: AppStore,
  services: Services,
): Promise<void> {
  const isEmpty =
    listTableRecords(store.getState().records.tables).length === 0;
  if (dataControl.getValue() !== 'sample' || !isEmpty) {
    return;
  }
  const batches = await Promise.all(
    Object.values(sampleFactories).map(createSample => createSample(services)),
  );
  const batch = mergeBatches(...batches);
  store.dispatch(saveRecords(batch));
  store.dispatch(settingsChanged({currentShowId: batch.shows?.[0].id ?? null}));
}
