import {weakMapMemoize} from '@reduxjs/toolkit';
import difference from 'lodash-es/difference';
import {useCallback, useMemo, useState} from 'react';
import {createObservable} from '../../domain/events/Observable';
import {checkRig} from '../../domain/network/rig-check/checkRig';
import {applyUserEdits} from '../../domain/network/survey/matchDevices';
import {startScan, type Scan} from '../../domain/network/survey/startScan';
import {useActiveEffect} from '../../helpers/navigation';
import {useCurrentPatch} from '../../helpers/useCurrentPatch';
import {useObservable} from '../../helpers/useObservable';
import type {Services} from '../../services/Services';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {saveDeviceReports} from '../../store/network/saveDeviceReports';
import {selectRecords} from '../../store/records/selectors';
import {selectSettings} from '../../store/settings';

/** A screen that opens later than this does not call a device online. */
const MAX_SCAN_AGE_MS = 10 * 60_000;

export interface TimedScan extends Scan {
  /** Unix milliseconds. */
  timeMs: number;
}

/** The device list and Rig Check share one scan. It holds levels, so it stays out of Redux. */
const getSharedScan = weakMapMemoize((_services: Services) =>
  createObservable<TimedScan | null>(null),
);

export type ScanControl = ReturnType<typeof useScan>;

export function useScan({startsIfMissing = false} = {}) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const patchedUniverses = useCurrentPatch().patch.universes;
  const {firstArtNetUniverse} = useAppSelector(selectSettings);
  const storedDevices = useAppSelector(state =>
    selectRecords(state, 'devices'),
  );
  const networkInterface = useObservable(services.showNetwork.activeInterface);
  const latest = useObservable(getSharedScan(services));
  const [openedAtMs] = useState(services.clock.getTimeMs);
  const scan =
    latest?.networkInterface === networkInterface &&
    openedAtMs - latest.timeMs < MAX_SCAN_AGE_MS
      ? latest
      : null;
  // A scan proves nothing about a universe that was patched after it.
  const coversPatch =
    scan?.isComplete === true &&
    difference(patchedUniverses, scan.patchedUniverses).length === 0;
  const [isRequested, setIsRequested] = useState(false);
  const [progress, setProgress] = useState(0);
  const isScanning =
    networkInterface !== null &&
    (isRequested || (startsIfMissing && !coversPatch));

  useActiveEffect(
    useCallback(() => {
      if (!isScanning) {
        return undefined;
      }
      setProgress(0);
      return startScan(
        services,
        {networkInterface, patchedUniverses},
        update => {
          dispatch(saveDeviceReports(update.devices));
          getSharedScan(services).setValue({
            ...update,
            timeMs: services.clock.getTimeMs(),
          });
          setProgress(update.progress);
          if (update.isComplete) {
            setIsRequested(false);
          }
        },
      );
    }, [dispatch, isScanning, networkInterface, patchedUniverses, services]),
  );

  const findings = useMemo(
    () =>
      scan && coversPatch
        ? checkRig({
            ...scan,
            devices: applyUserEdits(storedDevices, scan.devices),
            patchedUniverses,
            firstArtNetUniverse,
          })
        : null,
    [coversPatch, firstArtNetUniverse, patchedUniverses, scan, storedDevices],
  );

  return {
    networkInterface,
    /** The running or latest scan of the active interface. */
    scan,
    /** Null until a scan of the current patch is complete. */
    findings: isScanning ? null : findings,
    isScanning,
    progress,
    setScanning: setIsRequested,
  };
}
