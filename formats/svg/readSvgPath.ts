import {strFromU8} from 'fflate';
import {MAX_NESTING_DEPTH} from '../../domain/imports/limits';
import {getSize} from '../../domain/plot/geometry/bounds';
import {parsePath} from '../../domain/plot/geometry/parsePath';
import {
  getPathBounds,
  joinPaths,
  type Path,
} from '../../domain/plot/geometry/path';
import {
  MAX_CUSTOM_SYMBOL_BYTES,
  MAX_CUSTOM_SYMBOL_POINT_COUNT,
} from '../../domain/plot/symbols/createCustomSymbol';
import type {Task} from '../../domain/tasks/Task';
import type {FileStore} from '../../services/FileStore';
import {readXmlText} from '../xml/readXml';
import {listSubtree, type XmlElement} from '../xml/XmlElement';
import {getLocalName, getNumber, getShapePathData} from './shapes';

const GROUP_NAMES = ['svg', 'g', 'a', 'switch'];
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/;
const SVG_TAG_PATTERN = /<(\w+:)?svg[\s>]/;
const NON_ASCII_PATTERN = /[\u0080-\u00ff]/g;
/** Illustrator declares its namespaces as entities, which the XML reader does not expand. */
const DECLARED_ENTITY_PATTERN = /&\w+;/g;
/** Bounds the work when use elements multiply each other. */
const MAX_VISIT_COUNT = 100_000;

export class SvgError extends Error {
  constructor(
    readonly kind: 'tooLarge' | 'notSvg' | 'tooComplex' | 'noShapes',
  ) {
    super(`Cannot read the SVG file: ${kind}`);
    this.name = 'SvgError';
  }
}

function isHidden({
  attributes: {display, visibility, style = '', fill, stroke},
}: XmlElement): boolean {
  return (
    display === 'none' ||
    visibility === 'hidden' ||
    (fill === 'none' && stroke === 'none') ||
    HIDDEN_STYLE_PATTERN.test(style)
  );
}

function collectPaths(root: XmlElement): Path[] {
  const elementsByReference = new Map(
    listSubtree(root).map(element => [`#${element.attributes.id}`, element]),
  );
  const ancestors = new Set<XmlElement>();
  const paths: Path[] = [];
  let visitCount = 0;
  let pointCount = 0;

  function listDrawnChildren(element: XmlElement): XmlElement[] {
    if (getLocalName(element) !== 'use') {
      return GROUP_NAMES.includes(getLocalName(element))
        ? element.children
        : [];
    }
    const {href = element.attributes['xlink:href'] ?? ''} = element.attributes;
    const target = elementsByReference.get(href);
    if (!target) {
      return [];
    }
    return getLocalName(target) === 'symbol' ? target.children : [target];
  }

  function visitElement(element: XmlElement, parentTransform: string) {
    visitCount += 1;
    if (isHidden(element) || ancestors.has(element)) {
      return;
    }
    const offset =
      getLocalName(element) === 'use'
        ? `translate(${getNumber(element, 'x')} ${getNumber(element, 'y')})`
        : '';
    const transform =
      `${parentTransform} ${element.attributes.transform ?? ''} ${offset}`.trim();
    const path = parsePath(getShapePathData(element), transform);
    pointCount += path.points.length;
    if (
      visitCount > MAX_VISIT_COUNT ||
      pointCount > MAX_CUSTOM_SYMBOL_POINT_COUNT ||
      ancestors.size > MAX_NESTING_DEPTH
    ) {
      throw new SvgError('tooComplex');
    }
    if (path.points.length > 1) {
      paths.push(path);
    }
    ancestors.add(element);
    listDrawnChildren(element).forEach(child => visitElement(child, transform));
    ancestors.delete(element);
  }

  visitElement(root, '');
  return paths;
}

function hasExtent(path: Path): boolean {
  const {width, height} = getSize(getPathBounds(path));
  return width + height > 0 && Number.isFinite(width + height);
}

/**
 * Returns the outlines of an SVG file's shapes. Scripts, styles, text, images
 * and links are left behind. Throws SvgError or ImportError.
 */
export async function readSvgPath(
  fileStore: FileStore,
  filePath: string,
  task: Task,
): Promise<Path> {
  if ((await fileStore.getSize(filePath)) > MAX_CUSTOM_SYMBOL_BYTES) {
    throw new SvgError('tooLarge');
  }
  // Path data is ASCII, so Latin-1 reads it from any single-byte or UTF-8 file.
  const text = strFromU8(await fileStore.readFile(filePath), true).replace(
    NON_ASCII_PATTERN,
    '',
  );
  if (!SVG_TAG_PATTERN.test(text)) {
    throw new SvgError('notSvg');
  }
  const root = await readXmlText(
    text.trim().replace(DECLARED_ENTITY_PATTERN, ''),
    task,
  );
  const path = joinPaths(collectPaths(root));
  if (path.points.length === 0 || !hasExtent(path)) {
    throw new SvgError('noShapes');
  }
  return path;
}
