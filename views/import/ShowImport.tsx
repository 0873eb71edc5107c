import {useCallback} from 'react';
import {getShowName} from '../../domain/imports/getShowName';
import {createImportReport} from '../../domain/imports/ImportReport';
import type {Task} from '../../domain/tasks/Task';
import type {Archive} from '../../formats/archive/Archive';
import {readMvr} from '../../formats/mvr/readMvr';
import {readShowfile} from '../../formats/showfile/readShowfile';
import type {NamedFile} from '../../services/FileStore';
import {FileLoader} from './FileLoader';
import {ShowReview} from './ShowReview';

interface ShowImportProps {
  file: NamedFile;
  kind: 'mvr' | 'showfile';
  archive: Archive;
}

export function ShowImport({file, kind, archive}: ShowImportProps) {
  const load = useCallback(
    async (task: Task) => {
      const imported = await (kind === 'mvr'
        ? readMvr(archive, getShowName(file.name), task)
        : readShowfile(archive, task));
      return createImportReport(imported, task);
    },
    [archive, file.name, kind],
  );
  return (
    <FileLoader file={file} load={load}>
      {report => <ShowReview fileName={file.name} report={report} />}
    </FileLoader>
  );
}
