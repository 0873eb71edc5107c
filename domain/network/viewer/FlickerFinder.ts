import sortBy from 'lodash-es/sortBy';
import {NOT_DRIVEN} from '../merge';
import {getSourceTitle, type SourceSummary} from '../Source';

const MAX_DEVIATION_COUNT = 5000;
const MAX_SOURCE_EVENT_COUNT = 500;

// Every time in this file is in Unix milliseconds.

/** A slot that has left its starting level. */
export interface FlickerSlot {
  slotIndex: number;
  startLevel: number;
  minimum: number;
  maximum: number;
  /** How many times it left startLevel. */
  count: number;
  lastChangeMs: number;
}

export interface Deviation {
  kind: 'deviation';
  timeMs: number;
  slotIndex: number;
  startLevel: number;
  level: number;
}

export interface SourceEvent {
  /** suspended and resumed bound a time in which the phone was not listening. */
  kind: SourceSummary['status'] | 'suspended' | 'resumed';
  timeMs: number;
  sourceTitle: string;
}

export interface FlickerSummary {
  startedAtMs: number;
  /** In slot order. */
  slots: readonly FlickerSlot[];
  sourceEvents: readonly SourceEvent[];
}

export interface FlickerLog extends FlickerSummary {
  endedAtMs: number;
  entries: (Deviation | SourceEvent)[];
  /** Deviations beyond the log's limit. slots still counts them. */
  omittedCount: number;
}

export type FlickerFinder = ReturnType<typeof createFlickerFinder>;

export function hasFindings({slots, sourceEvents}: FlickerSummary): boolean {
  return slots.length > 0 || sourceEvents.length > 0;
}

export function createFlickerFinder(levels: Int16Array, startedAtMs: number) {
  const startLevels = levels.slice();
  const lastLevels = levels.slice();
  const slots = new Map<number, FlickerSlot>();
  const deviations: Deviation[] = [];
  let omittedCount = 0;
  let sourceEvents: SourceEvent[] = [];
  let summary: FlickerSummary | null = null;

  function recordChange(slotIndex: number, level: number, timeMs: number) {
    // Losing the source is one source event, not a change on every slot.
    if (level === NOT_DRIVEN) {
      return;
    }
    const startLevel = startLevels[slotIndex];
    const isDeviation = lastLevels[slotIndex] === startLevel;
    lastLevels[slotIndex] = level;
    if (startLevel === NOT_DRIVEN) {
      startLevels[slotIndex] = level;
      return;
    }
    const previous = slots.get(slotIndex);
    slots.set(slotIndex, {
      slotIndex,
      startLevel,
      minimum: Math.min(level, previous?.minimum ?? startLevel),
      maximum: Math.max(level, previous?.maximum ?? startLevel),
      count: (previous?.count ?? 0) + Number(isDeviation),
      lastChangeMs: timeMs,
    });
    summary = null;
    if (isDeviation && deviations.length < MAX_DEVIATION_COUNT) {
      deviations.push({
        kind: 'deviation',
        timeMs,
        slotIndex,
        startLevel,
        level,
      });
    } else if (isDeviation) {
      omittedCount += 1;
    }
  }

  function getSummary(): FlickerSummary {
    summary ??= {
      startedAtMs,
      slots: sortBy([...slots.values()], 'slotIndex'),
      sourceEvents,
    };
    return summary;
  }

  return {
    recordLevels(nextLevels: Int16Array, timeMs: number) {
      const slotCount = nextLevels.length;
      for (let index = 0; index < slotCount; index++) {
        if (nextLevels[index] !== lastLevels[index]) {
          recordChange(index, nextLevels[index], timeMs);
        }
      }
    },
    recordEvent(
      kind: SourceEvent['kind'],
      timeMs: number,
      source?: SourceSummary,
    ) {
      const sourceTitle = source ? getSourceTitle(source) : '';
      sourceEvents = [...sourceEvents, {kind, timeMs, sourceTitle}].slice(
        -MAX_SOURCE_EVENT_COUNT,
      );
      summary = null;
    },
    /** The result is the same object until something is recorded. */
    getSummary,
    getLog: (endedAtMs: number): FlickerLog => ({
      ...getSummary(),
      endedAtMs,
      entries: sortBy([...sourceEvents, ...deviations], 'timeMs'),
      omittedCount,
    }),
  };
}
