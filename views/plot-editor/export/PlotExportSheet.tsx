import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import {useCallback, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {
  MIME_TYPES,
  type ExportFormat,
} from '../../../components/export/ExportFormat';
import {ExportSheet} from '../../../components/export/ExportSheet';
import {Row} from '../../../components/Row';
import {isToScale} from '../../../domain/plot/scale';
import {drawSingleSheet} from '../../../domain/plot/sheet/drawSheets';
import {measurePlan} from '../../../domain/plot/sheet/Plan';
import {formatPrintScale} from '../../../domain/plot/sheet/printScale';
import {createSubtask, type Task} from '../../../domain/tasks/Task';
import {
  chooseSheet,
  type SheetRequest,
} from '../../../formats/plot-pdf/sheetOptions';
import {writePlotPdf} from '../../../formats/plot-pdf/writePlotPdf';
import {useLoadedValue} from '../../../helpers/useLoadedValue';
import {useServices} from '../../../services/useServices';
import type {EditorSheetProps} from '../Editor';
import {Hint} from '../tools/Hint';
import {exportMessages} from './messages';
import {SheetFields} from './SheetFields';
import {TitleBlockSheet} from './TitleBlockSheet';
import {LONG_SIDE_PX, usePngExport} from './usePngExport';

export function PlotExportSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const {plot, scene} = editor;
  const {renderPng, exportView} = usePngExport();
  const {value: plan} = useLoadedValue(
    useCallback((task: Task) => measurePlan(scene, task), [scene]),
  );
  const [request, setRequest] = useState<SheetRequest>({});
  const sheet = useMemo(
    () => plan && chooseSheet(plan, request),
    [plan, request],
  );
  const [isEditingTitleBlock, setIsEditingTitleBlock] = useState(false);
  const hiddenLayerCount = plot.layers.filter(layer => layer.isHidden).length;

  const formats: ExportFormat[] = [
    {
      label: 'PDF',
      description: sheet
        ? formatMessage(exportMessages.pdfDescription, {
            scale: formatPrintScale(sheet.denominator),
            paperName: sheet.paperName,
          })
        : formatMessage(exportMessages.measuring),
      fileName: `${plot.name}.pdf`,
      mimeType: MIME_TYPES.pdf,
      async write(path, task) {
        const file = await writePlotPdf(scene, request, {fileStore, task});
        await fileStore.writeFile(path, file.bytes);
        return file;
      },
    },
    {
      label: 'PNG',
      description: formatMessage(exportMessages.pngDescription, {
        length: LONG_SIDE_PX,
      }),
      fileName: `${plot.name}.png`,
      mimeType: MIME_TYPES.png,
      async write(path, task) {
        const {drawList, pageSize} = await drawSingleSheet(
          scene,
          chooseSheet(await measurePlan(scene, task), request),
          createSubtask(task, 0, 0.5),
        );
        await fileStore.writeFile(path, await renderPng(drawList, pageSize));
      },
    },
  ];

  return (
    <>
      {exportView}
      <ExportSheet
        title={formatMessage(exportMessages.title)}
        formats={formats}
        category={plot.kind === 'network' ? 'Network diagrams' : 'Plots'}
        onClose={onClose}>
        {!isToScale(plot) && plot.kind !== 'network' && (
          <Banner
            tone="warning"
            message={formatMessage(exportMessages.noScale)}
          />
        )}
        <SheetFields sheet={sheet} request={request} onChange={setRequest} />
        {hiddenLayerCount > 0 && (
          <Hint
            text={formatMessage(exportMessages.hiddenLayers, {
              count: hiddenLayerCount,
            })}
          />
        )}
        <RowGroup>
          <Row
            icon={ProfileOutlined}
            title={formatMessage(exportMessages.titleBlock)}
            hasChevron
            onPress={() => setIsEditingTitleBlock(true)}
          />
        </RowGroup>
      </ExportSheet>
      {isEditingTitleBlock && (
        <TitleBlockSheet
          editor={editor}
          onClose={() => setIsEditingTitleBlock(false)}
        />
      )}
    </>
  );
}
