import {createObservable} from '../../domain/events/Observable';
import type {Services} from '../../services/Services';
import type {StateStorage} from '../../services/StateStorage';
import {systemClock} from '../../services/systemClock';

/** The least that the store needs, with no use of Jest or Node, so that it also runs on Hermes. */
export function createStoreServices(): Services {
  const rows: Record<string, string> = {};
  const stateStorage: StateStorage = {
    getAllKeys: async () => Object.keys(rows),
    getMany: async () => rows,
    async setMany(entries) {
      Object.assign(rows, entries);
    },
    removeMany: async keys => keys.forEach(key => delete rows[key]),
  };
  const services: Partial<Services> = {
    clock: systemClock,
    lifecycle: {isForeground: createObservable(true)},
    stateStorage,
  };
  return services as Services;
}
