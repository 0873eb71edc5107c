import ApartmentOutlined from '@ant-design/icons-svg/es/asn/ApartmentOutlined';
import CalculatorOutlined from '@ant-design/icons-svg/es/asn/CalculatorOutlined';
import OrderedListOutlined from '@ant-design/icons-svg/es/asn/OrderedListOutlined';
import TableOutlined from '@ant-design/icons-svg/es/asn/TableOutlined';
import ToolOutlined from '@ant-design/icons-svg/es/asn/ToolOutlined';
import {useState, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {createFaultList} from '../../domain/console/createFaultList';
import {createPlottedPatch} from '../../domain/imports/createPlottedPatch';
import type {ShowContents} from '../../domain/imports/ShowContents';
import type {Patch} from '../../domain/patch/Patch';
import type {Show} from '../../domain/patch/records';
import {createEquipmentCount} from '../../domain/report/patch/equipmentCount';
import {
  createChannelHookup,
  createInstrumentSchedule,
  createPatchSheet,
} from '../../domain/report/patch/fixtureReports';
import type {PatchReportSource} from '../../domain/report/patch/summaries';
import type {Task} from '../../domain/tasks/Task';
import {commonMessages} from '../../helpers/messages';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {RowGroup} from '../Card';
import {ReportExportSheet} from '../export/ReportExportSheet';
import {Row} from '../Row';
import {Section} from '../Section';
import {Sheet} from '../sheets/Sheet';
import {patchMessages} from './messages';

const REPORT_KINDS = [
  {name: 'patchSheet', icon: TableOutlined, createReport: createPatchSheet},
  {
    name: 'channelHookup',
    icon: OrderedListOutlined,
    createReport: createChannelHookup,
  },
  {
    name: 'instrumentSchedule',
    icon: ApartmentOutlined,
    createReport: createInstrumentSchedule,
  },
  {
    name: 'equipmentCount',
    icon: CalculatorOutlined,
    createReport: createEquipmentCount,
  },
  {
    name: 'faultList',
    icon: ToolOutlined,
    createReport: ({show, patch}: PatchReportSource) =>
      createFaultList(show, patch.fixtures),
  },
] as const;

type ReportKind = (typeof REPORT_KINDS)[number];

/** The patch sheet keeps the patched types, so that it can be imported again. */
const PLOTTED_REPORT_NAMES: ReportKind['name'][] = [
  'channelHookup',
  'instrumentSchedule',
  'equipmentCount',
];

interface PaperworkSheetProps extends PropsWithChildren {
  show: Show;
  patch: Patch;
  getContents: () => ShowContents;
  onClose: () => void;
}

/** Offers every report of a show, which need not be stored. Children follow the list of reports. */
export function PaperworkSheet({
  show,
  patch,
  getContents,
  onClose,
  children,
}: PaperworkSheetProps) {
  const {formatMessage} = useIntl();
  const {lengthUnit} = useAppSelector(selectSettings);
  const [chosenKind, setChosenKind] = useState<ReportKind | null>(null);

  async function buildReport({name, createReport}: ReportKind, task: Task) {
    const reportPatch = PLOTTED_REPORT_NAMES.includes(name)
      ? await createPlottedPatch(patch, getContents(), task)
      : patch;
    const weightUnit = lengthUnit === 'feet' ? 'lb' : 'kg';
    await task.yieldIfDue();
    return createReport({show, patch: reportPatch, weightUnit}, task);
  }

  if (chosenKind) {
    const title = formatMessage(patchMessages[chosenKind.name]);
    return (
      <ReportExportSheet
        title={title}
        report={{
          title,
          subject: show.name,
          createReport: task => buildReport(chosenKind, task),
        }}
        category={formatMessage(patchMessages.paperworkCategory)}
        onClose={onClose}
      />
    );
  }

  const hasFaults = patch.fixtures.some(
    ({entry}) => entry.fixtureCheckStatus === 'fault',
  );
  const kinds = REPORT_KINDS.filter(
    ({name}) => hasFaults || name !== 'faultList',
  );
  return (
    <Sheet title={formatMessage(commonMessages.export)} onClose={onClose}>
      <Section title={formatMessage(patchMessages.paperwork)}>
        <RowGroup>
          {kinds.map(kind => (
            <Row
              key={kind.name}
              hasChevron
              icon={kind.icon}
              title={formatMessage(patchMessages[kind.name])}
              subtitle={formatMessage(
                patchMessages[`${kind.name}.description`],
              )}
              onPress={() => setChosenKind(kind)}
            />
          ))}
        </RowGroup>
      </Section>
      {children}
    </Sheet>
  );
}
