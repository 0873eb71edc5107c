import {useIntl} from 'react-intl';
import {
  MIME_TYPES,
  type ExportFormat,
} from '../../components/export/ExportFormat';
import {ExportSheet} from '../../components/export/ExportSheet';
import {analyzeCurve} from '../../domain/curves/correction';
import type {Curve} from '../../domain/curves/records';
import {
  writeCorrectionCsv,
  writeQlcModifier,
  writeReadingsCsv,
} from '../../formats/curves/writeCurve';
import {useServices} from '../../services/useServices';
import {messages} from './messages';

const FORMATS = [
  {
    name: 'readings',
    suffix: ' - readings.csv',
    mimeType: MIME_TYPES.csv,
    writeText: writeReadingsCsv,
  },
  {
    name: 'correction',
    suffix: ' - correction.csv',
    mimeType: MIME_TYPES.csv,
    writeText: writeCorrectionCsv,
  },
  {
    name: 'qlc',
    suffix: '.qxmt',
    mimeType: 'application/octet-stream',
    writeText: writeQlcModifier,
  },
] as const;

export function CurveExportSheet({
  curve,
  onClose,
}: {
  curve: Curve;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const hasCorrection = analyzeCurve(curve).steps.length > 0;
  const formats = FORMATS.filter(
    ({name}) => hasCorrection || name === 'readings',
  ).map(({name, suffix, mimeType, writeText}): ExportFormat => ({
    label: formatMessage(messages[name]),
    description: formatMessage(messages[`${name}Description`]),
    fileName: curve.name + suffix,
    mimeType,
    write: path => fileStore.writeText(path, writeText(curve)),
  }));
  return (
    <ExportSheet
      title={formatMessage(messages.exportTitle)}
      formats={formats}
      onClose={onClose}
    />
  );
}
