import {BottomBar} from '../../components/BottomBar';
import {DeliveryButtons} from '../../components/export/DeliveryButtons';
import {MIME_TYPES} from '../../components/export/ExportFormat';
import {useFileDelivery} from '../../components/export/useFileDelivery';
import {PdfView} from '../../components/pdf/PdfView';
import {useTopBar} from '../../helpers/useTopBar';
import type {ScreenProps} from '../../services/screens';

export function PdfPreview({file, category}: ScreenProps['PdfPreview']) {
  const {saveFile, shareFile} = useFileDelivery();
  useTopBar({title: file.name});
  return (
    <>
      <PdfView path={file.path} />
      <BottomBar>
        <DeliveryButtons
          onSave={() => saveFile(file, category)}
          onShare={() => shareFile(file, MIME_TYPES.pdf)}
        />
      </BottomBar>
    </>
  );
}
