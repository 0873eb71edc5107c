import {useState} from 'react';
import {ReportExportSheet} from '../../components/export/ReportExportSheet';
import {useDescribeUniverse} from '../../components/network/networkText';
import type {Viewer} from '../../domain/network/viewer/Viewer';
import {createFlickerReport} from './createFlickerReport';
import {useUniversePatch} from './useUniversePatch';

/** Exports the log as it stood when the sheet opened. */
export function FlickerLogSheet({
  viewer,
  onClose,
}: {
  viewer: Viewer;
  onClose: () => void;
}) {
  const describeUniverse = useDescribeUniverse();
  const {describeSlot} = useUniversePatch(viewer.target);
  const [report] = useState(() => {
    const log = viewer.getFlickerLog();
    return (
      log &&
      createFlickerReport(log, describeUniverse(viewer.target), describeSlot)
    );
  });
  return (
    report && (
      <ReportExportSheet
        title={report.title}
        report={report}
        onClose={onClose}
      />
    )
  );
}
