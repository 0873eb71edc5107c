import {useEffect, useMemo, useRef, useState, type Ref} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import type Svg from 'react-native-svg';
import {DrawListSvg} from '../../../components/plot/DrawListSvg';
import type {DrawList} from '../../../domain/plot/drawing/DrawList';
import {PRINT_PALETTE} from '../../../domain/plot/drawing/pens';
import {createBounds, type Size} from '../../../domain/plot/geometry/bounds';
import {roundToStep} from '../../../domain/plot/geometry/point';
import {rejectAfterTimeout} from '../../../domain/tasks/rejectAfterTimeout';
import {CanceledError} from '../../../domain/tasks/Task';
import {encodeBase64} from '../../../formats/base64';
import {useServices} from '../../../services/useServices';

export const LONG_SIDE_PX = 3600;
/** An Svg takes whole points, and an iOS screen has 2 or 3 pixels to the point. */
const SIZE_STEP_PX = 6;
const RENDER_TIMEOUT_MS = 30_000;
/** Native views are mounted a few frames after React commits them. */
const MOUNT_DELAY_MS = 100;
/** Android reports no load for an image that is already in its cache. */
const MAX_IMAGE_WAIT_MS = 3000;

interface Request {
  drawList: DrawList;
  pageSize: Size;
  imageUri: string | undefined;
  onReady: () => void;
}

function getPngSize({width, height}: Size): Size {
  const pixelsPerPoint = LONG_SIDE_PX / Math.max(width, height);
  return {
    width: roundToStep(width * pixelsPerPoint, SIZE_STEP_PX),
    height: roundToStep(height * pixelsPerPoint, SIZE_STEP_PX),
  };
}

/** Render exportView behind the screen's content. It holds the sheet at full size while a capture runs. */
export function usePngExport() {
  const {fileStore, svgCapture} = useServices();
  const svgRef = useRef<Svg>(null);
  const [request, setRequest] = useState<Request | null>(null);

  async function captureSheet(
    drawList: DrawList,
    pageSize: Size,
  ): Promise<Uint8Array> {
    const imageUri =
      drawList.image &&
      `data:image/jpeg;base64,${encodeBase64(await fileStore.readFile(drawList.image.filePath))}`;
    await new Promise<void>(onReady =>
      setRequest({drawList, pageSize, imageUri, onReady}),
    );
    if (!svgRef.current) {
      throw new CanceledError();
    }
    return svgCapture.capturePng(svgRef.current, getPngSize(pageSize));
  }

  const renderPng = (drawList: DrawList, pageSize: Size) =>
    rejectAfterTimeout(
      captureSheet(drawList, pageSize),
      RENDER_TIMEOUT_MS,
    ).finally(() => setRequest(null));

  return {
    renderPng,
    exportView: request && <ExportView request={request} svgRef={svgRef} />,
  };
}

function ExportView({
  request: {drawList, pageSize, imageUri, onReady},
  svgRef,
}: {
  request: Request;
  svgRef: Ref<Svg>;
}) {
  const frame = useMemo(() => {
    const {width, height} = getPngSize(pageSize);
    return {
      area: createBounds({x: 0, y: 0, ...pageSize}),
      size: {
        width: width / PixelRatio.get(),
        height: height / PixelRatio.get(),
      },
    };
  }, [pageSize]);

  useEffect(() => {
    const timer = setTimeout(
      onReady,
      imageUri ? MAX_IMAGE_WAIT_MS : MOUNT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [imageUri, onReady]);

  return (
    <View aria-hidden collapsable={false} style={styles.clip}>
      <View style={frame.size}>
        <DrawListSvg
          {...frame}
          ref={svgRef}
          drawList={drawList}
          palette={PRINT_PALETTE}
          isOpaque
          imageUri={imageUri}
          onImageLoad={onReady}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android captures a view only once it has drawn it, so one point of it stays on screen.
  clip: {position: 'absolute', width: 1, height: 1, overflow: 'hidden'},
});
