import {useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {LoadingState} from '../../components/states/LoadingState';
import type {Task} from '../../domain/tasks/Task';
import {identifyFile} from '../../formats/identifyFile';
import {commonMessages} from '../../helpers/messages';
import {useIsScreenVisible, useNavigation} from '../../helpers/navigation';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {FileLoader} from './FileLoader';
import {FixtureImport} from './FixtureImport';
import {PatchListImport} from './PatchListImport';
import {ShowImport} from './ShowImport';

/** The screens of the features that read these files themselves. */
const SCREEN_NAMES = {
  bundle: 'BundleImport',
  ies: 'IesImport',
  roomScan: 'RoomScanImport',
  other: 'FileImport',
} as const;

/** Every picked or incoming file starts here. */
export function Import({file}: {file: NamedFile}) {
  const {fileStore} = useServices();
  const load = useCallback(
    (task: Task) => identifyFile(fileStore, file, task),
    [file, fileStore],
  );
  return (
    <FileLoader file={file} load={load}>
      {identified => {
        switch (identified.kind) {
          case 'mvr':
          case 'showfile':
            return (
              <ShowImport
                file={file}
                kind={identified.kind}
                archive={identified.archive}
              />
            );
          case 'gdtf':
            return <FixtureImport file={file} />;
          case 'patchList':
            return <PatchListImport file={file} />;
          default:
            return <Redirect file={file} kind={identified.kind} />;
        }
      }}
    </FileLoader>
  );
}

function Redirect({
  file,
  kind,
}: {
  file: NamedFile;
  kind: keyof typeof SCREEN_NAMES;
}) {
  const {replaceScreen} = useNavigation();
  // The native stack cannot replace a screen while it is still being pushed.
  const isVisible = useIsScreenVisible();
  useTopBar({title: useIntl().formatMessage(commonMessages.import)});
  useEffect(() => {
    if (isVisible) {
      replaceScreen(SCREEN_NAMES[kind], {file});
    }
  }, [file, isVisible, kind, replaceScreen]);
  return <LoadingState />;
}
