import groupBy from 'lodash-es/groupBy';
import {memo, type Ref} from 'react';
import {Platform} from 'react-native';
import Svg, {G, Image, Path, Rect, Text, TSpan} from 'react-native-svg';
import {
  getPaint,
  type BatchGroup,
  type DrawList,
  type DrawText,
} from '../../domain/plot/drawing/DrawList';
import {formatBatch} from '../../domain/plot/drawing/formatBatch';
import type {Palette} from '../../domain/plot/drawing/pens';
import {
  expandBounds,
  getSize,
  type Bounds,
  type Size,
} from '../../domain/plot/geometry/bounds';
import {useServices} from '../../services/useServices';

const FONT_FAMILY = Platform.select({
  ios: 'System',
  default: 'Roboto, sans-serif',
});

/** Covers the strip that is left when size has a slightly different shape from area. */
const PAPER_BLEED = 10;

interface DrawListSvgProps {
  drawList: DrawList;
  palette: Palette;
  /** The part of the draw list to show. */
  area: Bounds;
  /** Defaults to the size of area. */
  size?: Size;
  isOpaque?: boolean;
  /** Replaces the URI of the background file. */
  imageUri?: string;
  onImageLoad?: () => void;
  ref?: Ref<Svg>;
}

// An edit changes few paths and lines, and react-native-svg is slow to process the props of each.
const MemoizedPath = memo(Path);
const MemoizedTSpan = memo(TSpan);

function PathGroup({group, palette}: {group: BatchGroup; palette: Palette}) {
  const {offsetX, offsetY, zoom} = group.viewport;
  return (
    <G
      transform={`translate(${offsetX} ${offsetY}) scale(${zoom / group.resolution})`}
      strokeLinejoin="round">
      {group.batches.map((batch, index) => {
        const paint = getPaint(batch, group, palette);
        return (
          <MemoizedPath
            key={`${index} ${batch.pen}`}
            d={formatBatch(batch, group)}
            fill={paint.fillColor ?? 'none'}
            stroke={paint.strokeColor ?? 'none'}
            strokeWidth={paint.strokeWidth}
            strokeDasharray={paint.dashes.join() || undefined}
          />
        );
      })}
    </G>
  );
}

/** Lines of one style share a Text, so that each costs one native view in place of two. */
function TextGroup({texts, palette}: {texts: DrawText[]; palette: Palette}) {
  const [{ink, align, isBold}] = texts;
  return (
    <Text
      fill={palette[ink]}
      textAnchor={align}
      fontFamily={FONT_FAMILY}
      fontWeight={isBold ? 'bold' : 'normal'}>
      {texts.map(({id, text, x, y, fontSize}, index) => (
        <MemoizedTSpan key={id ?? index} x={x} y={y} fontSize={fontSize}>
          {text}
        </MemoizedTSpan>
      ))}
    </Text>
  );
}

function DrawListView({
  drawList: {image, groups, texts},
  palette,
  area,
  size = getSize(area),
  isOpaque,
  imageUri,
  onImageLoad,
  ref,
}: DrawListSvgProps) {
  const {fileStore} = useServices();
  const {width, height} = getSize(area);
  const paperArea = expandBounds(area, PAPER_BLEED);
  const textsByStyle = groupBy(
    texts,
    ({ink, align, isBold}) => `${ink} ${align} ${Boolean(isBold)}`,
  );
  return (
    <Svg
      ref={ref}
      aria-hidden
      {...size}
      viewBox={`${area.left} ${area.top} ${width} ${height}`}>
      {isOpaque && (
        <Rect
          x={paperArea.left}
          y={paperArea.top}
          {...getSize(paperArea)}
          fill={palette.paper}
        />
      )}
      {image && (
        <Image
          href={{uri: imageUri ?? fileStore.getUri(image.filePath)}}
          x={image.bounds.left}
          y={image.bounds.top}
          {...getSize(image.bounds)}
          preserveAspectRatio="none"
          opacity={image.opacity}
          onLoad={onImageLoad}
        />
      )}
      {groups.map((group, index) => (
        <PathGroup key={index} group={group} palette={palette} />
      ))}
      {Object.entries(textsByStyle).map(([style, styledTexts]) => (
        <TextGroup key={style} texts={styledTexts} palette={palette} />
      ))}
    </Svg>
  );
}

export const DrawListSvg = memo(DrawListView);
