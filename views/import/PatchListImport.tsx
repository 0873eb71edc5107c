import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {TaskSheet} from '../../components/sheets/TaskSheet';
import {getShowName} from '../../domain/imports/getShowName';
import {
  createImportReport,
  type ImportReport,
} from '../../domain/imports/ImportReport';
import type {Task} from '../../domain/tasks/Task';
import {createListShow} from '../../formats/patch-list/createListShow';
import {readTable} from '../../formats/patch-list/readTable';
import type {Table} from '../../formats/patch-list/Table';
import {useTask} from '../../helpers/useTask';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {FileLoader} from './FileLoader';
import {messages} from './messages';
import {PatchListEditor} from './PatchListEditor';
import {ShowReview} from './ShowReview';
import {usePatchList} from './usePatchList';

export function PatchListImport({file}: {file: NamedFile}) {
  const {fileStore} = useServices();
  const load = useCallback(
    (task: Task) => readTable(fileStore, file.path, task),
    [file.path, fileStore],
  );
  return (
    <FileLoader file={file} load={load}>
      {table => <PatchListSteps file={file} table={table} />}
    </FileLoader>
  );
}

/** The editor and then the review. Going back keeps the user's corrections. */
function PatchListSteps({file, table}: {file: NamedFile; table: Table}) {
  const {formatMessage} = useIntl();
  const patchList = usePatchList(table);
  const runner = useTask();
  const [report, setReport] = useState<ImportReport>();

  async function reviewShow() {
    const {list, matches} = patchList;
    const source = {name: getShowName(file.name), rows: list.rows, matches};
    setReport(
      await runner.run(async task =>
        createImportReport(await createListShow(source, task), task),
      ),
    );
  }

  if (report) {
    return (
      <ShowReview
        fileName={file.name}
        report={report}
        onBack={() => setReport(undefined)}
      />
    );
  }
  return (
    <>
      <PatchListEditor
        file={file}
        table={table}
        patchList={patchList}
        onContinue={reviewShow}
      />
      <TaskSheet
        runner={runner}
        title={formatMessage(messages.reading, {name: file.name})}
        failureTitle={formatMessage(messages.failedTitle, {name: file.name})}
      />
    </>
  );
}
