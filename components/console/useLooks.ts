import {useMemo} from 'react';
import {
  PALETTE_KINDS,
  type Effect,
  type Palette,
  type Preset,
} from '../../domain/console/records';
import {selectConsoleRecords} from '../../store/console/selectors';
import {useAppSelector} from '../../store/hooks';

export const LOOK_KINDS = ['presets', ...PALETTE_KINDS, 'effects'] as const;
export type LookKind = (typeof LOOK_KINDS)[number];
export type LookRecord = Preset | Palette | Effect;

export function getLookTableName(kind: LookKind) {
  return kind === 'presets' || kind === 'effects' ? kind : 'palettes';
}

export function isEffect(record: LookRecord): record is Effect {
  return 'waveform' in record;
}

export function isPalette(record: LookRecord): record is Palette {
  return 'kind' in record;
}

/** Returns a show's presets, effects or palettes of one kind, in list order. */
export function useLooks(showId: string, kind: LookKind): LookRecord[] {
  const records = useAppSelector(state =>
    selectConsoleRecords(state, getLookTableName(kind), showId),
  );
  return useMemo(
    () => records.filter(record => !isPalette(record) || record.kind === kind),
    [kind, records],
  );
}
