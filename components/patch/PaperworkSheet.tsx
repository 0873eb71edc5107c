import ApartmentOutlined from '@ant-design/icons-svg/es/asn/ApartmentOutlined';
import CalculatorOutlined from '@ant-design/icons-svg/es/asn/CalculatorOutlined';
import OrderedListOutlined from '@ant-design/icons-svg/es/asn/OrderedListOutlined';
import TableOutlined from '@ant-design/icons-svg/es/asn/TableOutlined';
import ToolOutlined from '@ant-design/icons-svg/es/asn/ToolOutlined';
import {useState, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import {createFaultList} from '../../domain/console/createFaultList';
import type {Patch} from '../../domain/patch/Patch';
import type {Show} from '../../domain/patch/records';
import {createEquipmentCount} from '../../domain/report/patch/equipmentCount';
import {
  createChannelHookup,
  createInstrumentSchedule,
  createPatchSheet,
} from '../../domain/report/patch/fixtureReports';
import type {Report} from '../../domain/report/Report';
import {commonMessages} from '../../helpers/messages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {getPlottedPatch} from '../../store/plots/thunks';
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
] as const;

interface PaperworkSheetProps extends PropsWithChildren {
  show: Show;
  patch: Patch;
  onClose: () => void;
}

/** Offers every report of a show, which need not be stored. Children follow the list of reports. */
export function PaperworkSheet({
  show,
  patch,
  onClose,
  children,
}: PaperworkSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {lengthUnit} = useAppSelector(selectSettings);
  const [report, setReport] = useState<Report | null>(null);

  const weightUnit = lengthUnit === 'feet' ? 'lb' : 'kg';

  /** The patch sheet keeps the patched types, so that it can be imported again. */
  const getReportPatch = (name: (typeof REPORT_KINDS)[number]['name']) =>
    name === 'patchSheet' ? patch : dispatch(getPlottedPatch(patch));

  if (report) {
    return (
      <ReportExportSheet
        title={report.title}
        report={report}
        category={formatMessage(patchMessages.paperworkCategory)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={formatMessage(commonMessages.export)} onClose={onClose}>
      <Section title={formatMessage(patchMessages.paperwork)}>
        <RowGroup>
          {REPORT_KINDS.map(({name, icon, createReport}) => (
            <Row
              key={name}
              hasChevron
              icon={icon}
              title={formatMessage(patchMessages[name])}
              subtitle={formatMessage(patchMessages[`${name}.description`])}
              onPress={() =>
                setReport(
                  createReport({show, patch: getReportPatch(name), weightUnit}),
                )
              }
            />
          ))}
          {patch.fixtures.some(
            ({entry}) => entry.fixtureCheckStatus === 'fault',
          ) && (
            <Row
              hasChevron
              icon={ToolOutlined}
              title={formatMessage(patchMessages.faultList)}
              subtitle={formatMessage(patchMessages['faultList.description'])}
              onPress={() => setReport(createFaultList(show, patch.fixtures))}
            />
          )}
        </RowGroup>
      </Section>
      {children}
    </Sheet>
  );
}
