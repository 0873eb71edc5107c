import {strFromU8, strToU8} from 'fflate';
import assert from 'node:assert/strict';
import {createFileItem, type FileItem} from '../../domain/files/records';
import type {Conflict} from '../../domain/sync/RecordVersion';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {purgeRecords, saveRecords} from '../../store/records/thunks';
import {selectConflicts, selectPendingCount} from '../../store/sync/selectors';
import {discardConflicts} from '../../store/sync/thunks';
import {createFakeStateStorage} from '../fakes/core/FakeStateStorage';
import {createRandom, type Random} from './createRandom';
import {SimulatedDevice, type Fault} from './SimulatedDevice';

const DEVICE_IDS = ['phone', 'tablet', 'spare'];
const STEP_COUNT = 60;
const MAX_RECORD_COUNT = 5;
const MAX_CLOCK_SKEW_MS = 3_600_000;
const FINAL_ROUND_COUNT = 4;

const getEditName = ({record}: Conflict) => (record as FileItem).name;

/**
 * Every edit gives its record a unique name. An edit may vanish only when a
 * crash undid it, or a user who saw it changed, erased or discarded it.
 */
class Simulation {
  private readonly random: Random;
  private readonly devices: SimulatedDevice[];
  private readonly durableNames = new Set<string>();
  private readonly supersededNames = new Set<string>();
  /** By store, so that the names of a crashed process never become durable. */
  private readonly unflushedNames = new Map<object, string[]>();
  private timeMs = 1_800_000_000_000;
  private editCount = 0;
  private hasFaults = true;
  crashCount = 0;

  constructor(seed: number) {
    const random = createRandom(seed);
    const remoteFiles = new Map<string, Uint8Array>();
    this.random = random;
    this.devices = DEVICE_IDS.map(id => {
      const skewMs = random.getBoolean(0.5)
        ? random.getInteger(MAX_CLOCK_SKEW_MS)
        : 0;
      const device: SimulatedDevice = new SimulatedDevice(id, {
        remoteFiles,
        stateStorage: createFakeStateStorage(),
        getTimeMs: () => this.timeMs - skewMs,
        chooseFault: call =>
          this.hasFaults ? this.chooseFault(device, call) : null,
        filterListing: names =>
          names.filter(() => !this.hasFaults || random.getBoolean(0.9)),
      });
      return device;
    });
  }

  private chooseFault(
    device: SimulatedDevice,
    {isWrite, isRemote}: {isWrite: boolean; isRemote: boolean},
  ): Fault {
    const {random} = this;
    // The user keeps working while a session waits for the network.
    if (isRemote && random.getBoolean(0.05)) {
      this.editRecord(device);
    }
    if (isWrite && random.getBoolean(0.02)) {
      this.crashCount += 1;
      return random.pickItem<Fault>(['crashBefore', 'crashAfter']);
    }
    return isRemote && random.getBoolean(0.04)
      ? random.pickItem<Fault>(['failBefore', 'failAfter'])
      : null;
  }

  private editRecord({context, files}: SimulatedDevice) {
    const {random} = this;
    const {store} = context!;
    const items = Object.values<FileItem>(
      store.getState().records.tables.fileItems,
    );
    const previous: FileItem | undefined =
      items[random.getInteger(MAX_RECORD_COUNT)];
    if (previous) {
      this.supersededNames.add(previous.name);
    }
    if (previous?.deletedAt && random.getBoolean(0.5)) {
      store.dispatch(purgeRecords([{tableName: 'fileItems', id: previous.id}]));
      return;
    }

    this.editCount += 1;
    const name = `edit${this.editCount}`;
    const item = {
      ...(previous ??
        createFileItem({id: name, name, kind: 'other', createdAt: 0})),
      name,
      deletedAt: random.getBoolean(0.2) ? this.timeMs : null,
    };
    if (!previous || random.getBoolean(0.3)) {
      item.filePath = `files/${name}.bin`;
      files.set(item.filePath, strToU8(item.filePath));
    }
    store.dispatch(saveRecords({fileItems: [item]}));
    this.unflushedNames.set(store, [
      ...(this.unflushedNames.get(store) ?? []),
      name,
    ]);
  }

  private async flushEdits(device: SimulatedDevice) {
    const {store} = await device.launchApp();
    if (await device.flushState()) {
      this.unflushedNames
        .get(store)
        ?.forEach(name => this.durableNames.add(name));
    }
  }

  async runStep() {
    const {random} = this;
    const device = random.pickItem(this.devices);
    const {store} = await device.launchApp();
    const [conflict] = selectConflicts(store.getState());
    // A clock that often stands still produces equal timestamps.
    this.timeMs += random.getInteger(3);
    if (conflict && random.getBoolean(0.1)) {
      this.supersededNames.add(getEditName(conflict));
      store.dispatch(discardConflicts([conflict]));
    } else if (random.getBoolean(0.5)) {
      this.editRecord(device);
    } else {
      await device.runSession();
    }
    if (random.getBoolean(0.7)) {
      await this.flushEdits(device);
    }
  }

  async syncWithoutFaults() {
    this.hasFaults = false;
    for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
      for (const device of this.devices) {
        await this.flushEdits(device);
        await device.runSession();
      }
    }
  }

  /** Returns the number of losing versions that are kept. */
  assertNothingLost(): number {
    const expectedRecords = this.devices[0].context!.store.getState().records;
    const conflictNames = new Set<string>();
    for (const {id, context, files} of this.devices) {
      const state = context!.store.getState();
      assert.deepEqual(
        state.records,
        expectedRecords,
        `${id} did not converge`,
      );
      assert.equal(selectPendingCount(state), 0, `${id} has pending changes`);
      const losers = selectConflicts(state).map(
        ({record}) => record as FileItem,
      );
      for (const {filePath} of [
        ...Object.values<FileItem>(state.records.tables.fileItems),
        ...losers,
      ]) {
        assert.equal(
          strFromU8(files.get(filePath!) ?? new Uint8Array()),
          filePath,
          `${id} lost ${filePath}`,
        );
      }
      losers.forEach(({name}) => conflictNames.add(name));
    }
    const currentNames = Object.values<FileItem>(
      expectedRecords.tables.fileItems,
    ).map(({name}) => name);
    for (const name of this.durableNames) {
      assert.ok(
        currentNames.includes(name) ||
          conflictNames.has(name) ||
          this.supersededNames.has(name),
        `${name} was lost`,
      );
    }
    return conflictNames.size;
  }
}

/** Runs three devices through edits, deletions, outages, clock skew and crashes. Rejects on a loss or a divergence. */
export async function simulateSync(seed: number) {
  const simulation = new Simulation(seed);
  try {
    for (let step = 0; step < STEP_COUNT; step++) {
      await simulation.runStep();
    }
    await simulation.syncWithoutFaults();
    return {
      conflictCount: simulation.assertNothingLost(),
      crashCount: simulation.crashCount,
    };
  } catch (error) {
    throw new Error(`Seed ${seed}: ${getErrorMessage(error)}`, {cause: error});
  }
}
