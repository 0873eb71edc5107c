import type {XmlElement} from '../xml/XmlElement';

export function getLocalName({name}: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

export function getNumber({attributes}: XmlElement, name: string): number {
  return parseFloat(attributes[name] ?? '') || 0;
}

function getEllipsePathData(
  element: XmlElement,
  radiusX: number,
  radiusY: number,
): string {
  const halfArc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${getNumber(element, 'cx') - radiusX} ${getNumber(element, 'cy')}${halfArc} ${2 * radiusX} 0${halfArc} ${-2 * radiusX} 0z`;
}

function getRectanglePathData(element: XmlElement): string {
  const [x, y, width, height, rx, ry] = [
    'x',
    'y',
    'width',
    'height',
    'rx',
    'ry',
  ].map(name => getNumber(element, name));
  const radius = Math.min(rx || ry, width / 2, height / 2);
  const drawCorner = (signX: number, signY: number) =>
    radius > 0
      ? `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`
      : '';
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${drawCorner(1, 1)}`,
    `V${y + height - radius}${drawCorner(-1, 1)}`,
    `H${x + radius}${drawCorner(-1, -1)}`,
    `V${y + radius}${drawCorner(1, -1)}z`,
  ].join('');
}

/** Returns the outline of a shape element as path data. Empty for any other element. */
export function getShapePathData(element: XmlElement): string {
  const {d = '', points = ''} = element.attributes;
  switch (getLocalName(element)) {
    case 'path':
      return d;
    case 'rect':
      return getRectanglePathData(element);
    case 'circle':
      return getEllipsePathData(
        element,
        getNumber(element, 'r'),
        getNumber(element, 'r'),
      );
    case 'ellipse':
      return getEllipsePathData(
        element,
        getNumber(element, 'rx'),
        getNumber(element, 'ry'),
      );
    case 'line':
      return `M${['x1', 'y1', 'x2', 'y2'].map(name => getNumber(element, name)).join(' ')}`;
    case 'polyline':
      return `M${points}`;
    case 'polygon':
      return `M${points}z`;
    default:
      return '';
  }
}
