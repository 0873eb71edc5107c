import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {ErrorState} from '../../components/states/ErrorState';
import {LoadingState} from '../../components/states/LoadingState';
import {PermissionGuard} from '../../components/states/PermissionGuard';
import {MAX_TEXT_BYTES} from '../../domain/imports/limits';
import {createRoomPlot} from '../../domain/plot/createRoomPlot';
import type {Plot} from '../../domain/plot/records';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {
  readRoomScan,
  RoomScanError,
} from '../../formats/room-scan/readRoomScan';
import {useNavigation} from '../../helpers/navigation';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import {useServices} from '../../services/useServices';
import {messages} from './messages';
import {RoomReview} from './RoomReview';

interface RoomLoaderProps {
  loadPlot: () => Promise<Plot | undefined>;
  failureTitle: string;
  canRetry?: boolean;
}

function RoomLoader({loadPlot, failureTitle, canRetry}: RoomLoaderProps) {
  const {formatMessage} = useIntl();
  const {value: plot, state, reload} = useLoadedValue(loadPlot);
  if (state.kind === 'failed') {
    const {error} = state;
    const message =
      error instanceof RoomScanError
        ? formatMessage(messages[error.kind])
        : getErrorMessage(error);
    return (
      <ErrorState
        title={failureTitle}
        message={message}
        onRetry={canRetry ? reload : undefined}
      />
    );
  }
  return plot ? <RoomReview plot={plot} /> : <LoadingState />;
}

export function RoomScanImport({file: {path, name}}: {file: NamedFile}) {
  const {formatMessage} = useIntl();
  const {fileStore} = useServices();
  useTopBar({title: formatMessage(messages.roomScan), subtitle: name});

  const loadPlot = useCallback(async () => {
    if ((await fileStore.getSize(path)) > MAX_TEXT_BYTES) {
      throw new RoomScanError('tooLarge');
    }
    return createRoomPlot(readRoomScan(await fileStore.readText(path)), {
      name: name.replace(/(.)\.json$/i, '$1'),
    });
  }, [fileStore, name, path]);

  return (
    <RoomLoader
      loadPlot={loadPlot}
      failureTitle={formatMessage(messages.importFailed, {name})}
    />
  );
}

export function RoomCapture() {
  const {formatMessage} = useIntl();
  const {roomScanner} = useServices();
  const {closeScreen} = useNavigation();
  const name = formatMessage(messages.scannedRoom);
  const [hasScan, setHasScan] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  useTopBar({
    title: formatMessage(messages.roomScan),
    onBack: hasScan ? () => setIsDiscarding(true) : undefined,
  });

  const loadPlot = useCallback(async () => {
    const json = await roomScanner.captureRoom();
    if (json === null) {
      await closeScreen();
      return undefined;
    }
    const room = readRoomScan(json);
    setHasScan(true);
    return createRoomPlot(room, {name});
  }, [closeScreen, name, roomScanner]);

  return (
    <PermissionGuard permission="camera">
      <RoomLoader
        loadPlot={loadPlot}
        failureTitle={formatMessage(messages.scanFailed)}
        canRetry
      />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={formatMessage(messages.discardTitle)}
          message={formatMessage(messages.discardMessage)}
          confirmLabel={formatMessage(messages.discard)}
          onConfirm={closeScreen}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </PermissionGuard>
  );
}
