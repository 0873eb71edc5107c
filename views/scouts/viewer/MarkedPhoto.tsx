import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanZoomImage} from '../../../components/media/PanZoomImage';
import {createPictureSurface} from '../../../domain/scout/markup/surface';
import type {MediaBlock} from '../../../domain/scout/records';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {useServices} from '../../../services/useServices';
import {describeBlock} from '../blocks/describeBlock';
import {StrokeLayer} from '../markup/StrokeLayer';
import {useDrawing, type Drawing} from '../markup/useDrawing';

interface MarkedPhotoProps {
  photo: MediaBlock;
  drawing: Drawing | undefined;
  onSwipe?: (step: number) => void;
  onError: () => void;
}

export function MarkedPhoto({
  photo,
  drawing,
  onSwipe,
  onError,
}: MarkedPhotoProps) {
  const {fileStore} = useServices();
  const {width, onLayout} = useLayoutSize();
  const surface = useMemo(() => createPictureSurface(width), [width]);
  const {markup, drawHandlers} = useDrawing(photo, surface, drawing);
  return (
    <PanZoomImage
      isFullResolution
      uri={fileStore.getUri(photo.filePath)}
      label={describeBlock(photo)}
      aspectRatio={photo.aspectRatio}
      drawHandlers={drawHandlers}
      onSwipe={onSwipe}
      onError={onError}>
      <View
        testID="zoomed picture"
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}>
        <StrokeLayer markup={markup} surface={surface} />
      </View>
    </PanZoomImage>
  );
}
