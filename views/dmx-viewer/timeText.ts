import {lightFormat} from 'date-fns/lightFormat';

export function formatTimeWithSeconds(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm:ss');
}

/** Precise enough to tell one packet from the next. */
export function formatTimestamp(timeMs: number): string {
  return lightFormat(timeMs, 'yyyy-MM-dd HH:mm:ss.SSS');
}
