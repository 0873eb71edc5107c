import FileOutlined from '@ant-design/icons-svg/es/asn/FileOutlined';
import FilePdfOutlined from '@ant-design/icons-svg/es/asn/FilePdfOutlined';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {sanitizeFileName} from '../../domain/files/fileNames';
import {useNavigation} from '../../helpers/navigation';
import type {NamedFile} from '../../services/FileStore';
import {Button} from '../Button';
import {RowGroup} from '../Card';
import {Row} from '../Row';
import {SegmentedControl} from '../SegmentedControl';
import {Sheet} from '../sheets/Sheet';
import {DeliveryButtons} from './DeliveryButtons';
import {MIME_TYPES, type ExportFormat} from './ExportFormat';
import {messages} from './messages';
import {useExport} from './useExport';
import {useFileDelivery} from './useFileDelivery';

export interface ExportSheetProps {
  title: string;
  /** The first is selected at the start. */
  formats: readonly ExportFormat[];
  /** Controls above the choice of format. */
  header?: ReactNode;
  /** Option controls, or a function that returns those of the selected format. */
  children?: ReactNode | ((format: ExportFormat) => ReactNode);
  /** The category of a copy saved to Files. */
  category?: string;
  describeError?: (error: unknown) => string;
  /** Also called once the file is shared or saved. */
  onClose: () => void;
}

/** Every export leaves the app through this sheet. */
export function ExportSheet({
  title,
  formats,
  header,
  children,
  category,
  describeError,
  onClose,
}: ExportSheetProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const {runExport, sheets} = useExport(describeError);
  const {saveFile, shareFile} = useFileDelivery();
  const [formatLabel, setFormatLabel] = useState(formats[0].label);
  const format = formats.find(({label}) => label === formatLabel) ?? formats[0];
  const isPdf = format.mimeType === MIME_TYPES.pdf;

  function exportAndClose(deliverFile: (file: NamedFile) => Promise<boolean>) {
    runExport(format, async file => {
      if (await deliverFile(file)) {
        onClose();
      }
    });
  }

  const openPreview = () =>
    runExport(format, file => openScreen('PdfPreview', {file, category}));

  return (
    <>
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <DeliveryButtons
            onSave={() => exportAndClose(file => saveFile(file, category))}
            onShare={() =>
              exportAndClose(file => shareFile(file, format.mimeType))
            }
          />
        }>
        {header}
        {formats.length > 1 && (
          <SegmentedControl
            label={formatMessage(messages.format)}
            options={formats.map(({label}) => ({label, value: label}))}
            value={format.label}
            onChange={setFormatLabel}
          />
        )}
        {typeof children === 'function' ? children(format) : children}
        <RowGroup>
          <Row
            icon={isPdf ? FilePdfOutlined : FileOutlined}
            hasFullTitle
            title={sanitizeFileName(format.fileName)}
            subtitle={format.description}
            accessory={
              isPdf && (
                <Button
                  variant="plain"
                  label={formatMessage(messages.preview)}
                  onPress={openPreview}
                />
              )
            }
          />
        </RowGroup>
      </Sheet>
      {sheets}
    </>
  );
}
