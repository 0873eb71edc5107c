import ClearOutlined from '@ant-design/icons-svg/es/asn/ClearOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {ReportExportSheet} from '../../../components/export/ReportExportSheet';
import {useExportGuard} from '../../../components/output/outputGuards';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import {createFaultList} from '../../../domain/console/createFaultList';
import {setSoloFixture} from '../../../domain/console/fixtureActions';
import type {RigFixture} from '../../../domain/console/Rig';
import {useShowToast} from '../../../helpers/toast';
import {useObservable} from '../../../helpers/useObservable';
import {useServices} from '../../../services/useServices';
import {clearFixtureChecks} from '../../../store/console/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPatch} from '../../../store/patch/selectors';
import {messages} from '../messages';
import type {WorkspaceProps} from '../useWorkspace';
import {CheckTotals} from './CheckTotals';

interface CheckSummarySheetProps extends WorkspaceProps {
  /** Receives the ids to step through, once the first fixture is up. */
  onStart: (fixtureIds: string[]) => void;
  onClose: () => void;
}

export function CheckSummarySheet({
  workspace,
  onStart,
  onClose,
}: CheckSummarySheetProps) {
  const {formatMessage} = useIntl();
  const {live, show, showFixtures, patchedSelection: selection} = workspace;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const guardExport = useExportGuard(live.output);
  const {fixtures} = useAppSelector(state => selectPatch(state, show?.id));
  const [isExporting, setIsExporting] = useState(false);
  const isOffline = !useObservable(useServices().showNetwork.activeInterface);
  const title = formatMessage(messages.fixtureCheck);

  if (!show || showFixtures.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text variant="paragraph" color="textMuted">
          {formatMessage(messages.nothingToCheck)}
        </Text>
      </Sheet>
    );
  }
  if (isExporting) {
    return (
      <ReportExportSheet
        title={formatMessage(messages.exportFaults)}
        report={createFaultList(show, fixtures)}
        onClose={onClose}
      />
    );
  }

  const resumeIndex = Math.max(
    0,
    showFixtures.findIndex(
      ({entry}) => entry.fixtureCheckStatus === 'unchecked',
    ),
  );
  const unavailableCount = fixtures.length - showFixtures.length;

  function startCheck(checkedFixtures: RigFixture[], index: number) {
    live.engine.apply(setSoloFixture(checkedFixtures[index].id));
    onStart(checkedFixtures.map(({id}) => id));
    onClose();
  }

  const footer = (
    <>
      {selection.length > 1 && (
        <Button
          label={formatMessage(messages.checkSelection, {
            count: selection.length,
          })}
          onPress={() => startCheck(selection, 0)}
        />
      )}
      <Button
        variant="primary"
        label={formatMessage(
          resumeIndex > 0 ? messages.continueCheck : messages.startCheck,
        )}
        onPress={() => startCheck(showFixtures, resumeIndex)}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      footer={isOffline ? undefined : footer}
      onClose={onClose}>
      <CheckTotals fixtures={fixtures} />
      <Text variant="paragraph" color="textMuted">
        {formatMessage(
          isOffline ? messages.checkNeedsNetwork : messages.checkIntro,
        )}
      </Text>
      {unavailableCount > 0 && (
        <Text variant="caption" color="warning">
          {formatMessage(messages.unavailableCount, {count: unavailableCount})}
        </Text>
      )}
      <RowGroup>
        <Row
          icon={ExportOutlined}
          title={formatMessage(messages.exportFaults)}
          onPress={guardExport(() => setIsExporting(true))}
        />
        <Row
          icon={ClearOutlined}
          title={formatMessage(messages.clearResults)}
          onPress={() =>
            showToast({
              message: formatMessage(messages.resultsCleared),
              onUndo: dispatch(clearFixtureChecks(show.id)),
            })
          }
        />
      </RowGroup>
    </Sheet>
  );
}
