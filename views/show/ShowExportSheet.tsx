import DeploymentUnitOutlined from '@ant-design/icons-svg/es/asn/DeploymentUnitOutlined';
import FileZipOutlined from '@ant-design/icons-svg/es/asn/FileZipOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'react-redux';
import {RowGroup} from '../../components/Card';
import {
  MIME_TYPES,
  type ExportFormat,
} from '../../components/export/ExportFormat';
import {ExportSheet} from '../../components/export/ExportSheet';
import {PaperworkSheet} from '../../components/patch/PaperworkSheet';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import type {Patch} from '../../domain/patch/Patch';
import type {Show} from '../../domain/patch/records';
import {SHOWFILE_EXTENSION} from '../../formats/showfile/layout';
import {describeImportError} from '../../helpers/describeImportError';
import {useAppDispatch} from '../../store/hooks';
import {exportMvr, exportShowfile} from '../../store/imports/exportShow';
import {selectShowContents} from '../../store/imports/selectShowContents';
import type {RootState} from '../../store/rootReducer';
import {messages} from './messages';

const ARCHIVE_KINDS = [
  {
    name: 'showfile',
    icon: FileZipOutlined,
    extension: SHOWFILE_EXTENSION,
    exportShow: exportShowfile,
  },
  {
    name: 'mvr',
    icon: DeploymentUnitOutlined,
    extension: 'mvr',
    exportShow: exportMvr,
  },
] as const;

export function ShowExportSheet(props: {
  show: Show;
  patch: Patch;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [format, setFormat] = useState<ExportFormat | null>(null);

  function renderKind({
    name,
    icon,
    extension,
    exportShow,
  }: (typeof ARCHIVE_KINDS)[number]) {
    const kindFormat: ExportFormat = {
      label: formatMessage(messages[name]),
      description: formatMessage(messages[`${name}.description`]),
      fileName: `${props.show.name}.${extension}`,
      mimeType: MIME_TYPES.binary,
      async write(path, task) {
        await dispatch(exportShow(props.show.id, path, task));
      },
    };
    return (
      <Row
        key={name}
        hasChevron
        icon={icon}
        title={kindFormat.label}
        subtitle={kindFormat.description}
        onPress={() => setFormat(kindFormat)}
      />
    );
  }

  return format ? (
    <ExportSheet
      title={format.label}
      formats={[format]}
      describeError={describeImportError}
      onClose={props.onClose}
    />
  ) : (
    <PaperworkSheet
      {...props}
      getContents={() => selectShowContents(store.getState(), props.show.id)}>
      <Section title={formatMessage(messages.wholeShow)}>
        <RowGroup>{ARCHIVE_KINDS.map(renderKind)}</RowGroup>
      </Section>
    </PaperworkSheet>
  );
}
