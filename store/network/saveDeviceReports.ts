import {
  LAST_SEEN_RESOLUTION_MS,
  type Device,
  type DeviceReport,
} from '../../domain/network/records';
import {
  applyReport,
  matchDevices,
} from '../../domain/network/survey/matchDevices';
import {selectRecords} from '../records/selectors';
import {recordsWritten} from '../records/slice';
import type {AppThunk} from '../rootReducer';

function isUnchanged(stored: Device, seen: Device, timeMs: number): boolean {
  return (
    timeMs - (stored.lastSeen ?? 0) < LAST_SEEN_RESOLUTION_MS &&
    // Several times faster than a deep comparison, and it runs twice a second per device.
    JSON.stringify(stored) ===
      JSON.stringify({...seen, lastSeen: stored.lastSeen})
  );
}

/**
 * Stores what a scan found. A scan result is not an edit: it keeps updatedAt, so
 * that it never wins a sync conflict against a rename on another phone.
 */
export function saveDeviceReports(reports: readonly DeviceReport[]): AppThunk {
  return (dispatch, getState, {clock}) => {
    const timeMs = clock.getTimeMs();
    const matches = matchDevices(selectRecords(getState(), 'devices'), reports);
    const devices = reports.flatMap(report => {
      const stored = matches.get(report);
      const seen = applyReport(stored, report, timeMs);
      if (!stored) {
        return {...seen, updatedAt: timeMs};
      }
      return isUnchanged(stored, seen, timeMs) ? [] : seen;
    });
    if (devices.length > 0) {
      dispatch(recordsWritten({batch: {devices}}));
    }
  };
}
