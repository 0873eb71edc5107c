import mapValues from 'lodash-es/mapValues';
import noop from 'lodash-es/noop';
import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createMemorySyncStore} from '../../dev/stand-ins/sync/MemorySyncStore';
import {createObservable} from '../../domain/events/Observable';
import {SyncError} from '../../domain/sync/SyncError';
import type {Task} from '../../domain/tasks/Task';
import type {Services} from '../../services/Services';
import {createAppStore} from '../../store/createAppStore';
import {startFileCleanup} from '../../store/files/startFileCleanup';
import type {StoreContext} from '../../store/StoreContext';
import {runSyncSession} from '../../store/sync/runSyncSession';

/** It starts no timer, so a run depends on its seed alone. */
const IMMEDIATE_TASK: Task = {
  reportProgress: noop,
  yieldIfDue: () => Promise.resolve(),
};
const WRITE_METHOD_PATTERN = /^(set|remove|write|move|delete|upload|download)/;

export type Fault =
  'crashBefore' | 'crashAfter' | 'failBefore' | 'failAfter' | null;

interface Environment {
  remoteFiles: Map<string, Uint8Array>;
  stateStorage: Services['stateStorage'];
  getTimeMs(): number;
  /** Called for every service call. */
  chooseFault(call: {isWrite: boolean; isRemote: boolean}): Fault;
  /** A listing can lag behind the uploads. */
  filterListing(names: string[]): string[];
}

/** The app's real store, persistence, sync and file cleanup, on storage that outlives a crash. */
export class SimulatedDevice {
  readonly files = new Map<string, Uint8Array>();
  private reportCrash = noop;
  /** Null until the launch, and after a crash. */
  context: StoreContext | null = null;

  constructor(
    readonly id: string,
    private readonly environment: Environment,
  ) {}

  /** Resolves when work ends or the device crashes. */
  private runUntilCrash(work: () => Promise<unknown>): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.reportCrash = resolve;
      work().then(resolve, error =>
        error instanceof SyncError ? resolve(error) : reject(error),
      );
    });
  }

  private createServices(): Services {
    const {environment} = this;
    let hasCrashed = false;

    // After a crash, no call of the dead process takes effect or returns.
    const applyFault = async (fault: Fault, moment: 'Before' | 'After') => {
      if (!hasCrashed && fault === `crash${moment}`) {
        hasCrashed = true;
        this.context = null;
        this.reportCrash();
      }
      if (hasCrashed) {
        await new Promise(noop);
      }
      if (fault === `fail${moment}`) {
        throw new SyncError('unreachable', 'Simulated outage');
      }
    };

    const injectFaults = <Service extends object>(
      service: Service,
      isRemote = false,
    ) =>
      mapValues(service, (method, name) => async (...args: unknown[]) => {
        const fault = hasCrashed
          ? null
          : environment.chooseFault({
              isWrite: WRITE_METHOD_PATTERN.test(name),
              isRemote,
            });
        await applyFault(fault, 'Before');
        const result = await (method as (...values: unknown[]) => unknown)(
          ...args,
        );
        await applyFault(fault, 'After');
        return result;
      }) as Service;

    const fileStore = createMemoryFileStore(this.files);
    const syncStore = createMemorySyncStore(fileStore, environment.remoteFiles);
    const services: Partial<Services> = {
      clock: {
        getTimeMs: environment.getTimeMs,
        getMonotonicTimeMs: environment.getTimeMs,
      },
      deviceInfo: {getDeviceName: () => this.id, getAppVersion: () => '1.0.0'},
      fileStore: injectFaults(fileStore),
      lifecycle: {isForeground: createObservable(true)},
      secretStore: {getSecret: async () => this.id} as Partial<
        Services['secretStore']
      > as Services['secretStore'],
      stateStorage: injectFaults(environment.stateStorage),
      syncStore: injectFaults(
        {
          ...syncStore,
          listNames: async () =>
            environment.filterListing(await syncStore.listNames()),
        },
        true,
      ),
    };
    return services as Services;
  }

  async launchApp(): Promise<StoreContext> {
    while (!this.context) {
      await this.runUntilCrash(async () => {
        const services = this.createServices();
        const context = {services, ...createAppStore(services)};
        await context.persistence.loaded;
        this.context = context;
        await startFileCleanup(context);
      });
    }
    return this.context;
  }

  /** Resolves true when the state is durable, and false after a crash. */
  async flushState(): Promise<boolean> {
    const {persistence} = await this.launchApp();
    return (await this.runUntilCrash(() => persistence.flush())) === true;
  }

  async runSession(): Promise<void> {
    const context = await this.launchApp();
    await this.runUntilCrash(() => runSyncSession(context, IMMEDIATE_TASK));
  }
}
