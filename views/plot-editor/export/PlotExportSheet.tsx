import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {RowGroup} from '../../../components/Card';
import {
  MIME_TYPES,
  type ExportFormat,
} from '../../../components/export/ExportFormat';
import {ExportSheet} from '../../../components/export/ExportSheet';
import {FieldRow} from '../../../components/forms/Field';
import {SelectField} from '../../../components/forms/SelectField';
import {Row} from '../../../components/Row';
import {isToScale} from '../../../domain/plot/scale';
import {drawSingleSheet} from '../../../domain/plot/sheet/drawSheets';
import {formatPrintScale} from '../../../domain/plot/sheet/printScale';
import {createSubtask} from '../../../domain/tasks/Task';
import {
  chooseDefaultPaper,
  choosePaper,
  PAPER_SERIES,
} from '../../../formats/plot-pdf/sheetOptions';
import {writePlotPdf} from '../../../formats/plot-pdf/writePlotPdf';
import {useServices} from '../../../services/useServices';
import type {EditorSheetProps} from '../Editor';
import {Hint} from '../tools/Hint';
import {exportMessages} from './messages';
import {TitleBlockSheet} from './TitleBlockSheet';
import {LONG_SIDE_PX, usePngExport} from './usePngExport';

const PAPER_OPTIONS = Object.values(PAPER_SERIES).flatMap(names =>
  names.map(value => ({value, label: value})),
);

export function PlotExportSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  const {plot, scene} = editor;
  const {renderPng, exportView} = usePngExport();
  const [paper, setPaper] = useState(() => chooseDefaultPaper(scene));
  const [isEditingTitleBlock, setIsEditingTitleBlock] = useState(false);
  const hiddenLayerCount = plot.layers.filter(layer => layer.isHidden).length;

  const formats: ExportFormat[] = [
    {
      label: 'PDF',
      description: formatMessage(exportMessages.pdfDescription, {
        scale: formatPrintScale(paper.denominator),
        paperName: paper.paperName,
      }),
      fileName: `${plot.name}.pdf`,
      mimeType: MIME_TYPES.pdf,
      async write(path, task) {
        const file = await writePlotPdf(scene, paper, {fileStore, task});
        await fileStore.writeFile(path, file.bytes);
        return file;
      },
    },
    {
      label: 'PNG',
      description: formatMessage(exportMessages.pngDescription, {
        width: LONG_SIDE_PX,
      }),
      fileName: `${plot.name}.png`,
      mimeType: MIME_TYPES.png,
      async write(path, task) {
        const {drawList, pageSize} = await drawSingleSheet(
          scene,
          paper,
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
        <FieldRow>
          <SelectField
            label={formatMessage(exportMessages.paper)}
            options={PAPER_OPTIONS}
            value={paper.paperName}
            onChange={paperName => setPaper(choosePaper(scene, paperName))}
          />
          <SelectField
            label={formatMessage(exportMessages.scale)}
            options={[
              ...paper.denominators.map(value => ({
                value,
                label: formatPrintScale(value),
              })),
              {value: null, label: formatMessage(exportMessages.fitToPage)},
            ]}
            value={paper.denominator}
            onChange={denominator => setPaper({...paper, denominator})}
          />
        </FieldRow>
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
