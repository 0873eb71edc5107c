export interface XmlElement {
  /** Includes the namespace prefix. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** Verbatim character data. Empty for an element that has children. */
  text: string;
}

/** Follows names downwards, taking the first match at each level. */
export function findChild(
  parent: XmlElement | undefined,
  ...names: string[]
): XmlElement | undefined {
  return names.reduce(
    (element, name) => element?.children.find(child => child.name === name),
    parent,
  );
}

export function listChildren(
  parent: XmlElement | undefined,
  name: string,
): XmlElement[] {
  return parent?.children.filter(child => child.name === name) ?? [];
}

/** Lists root and its descendants in document order. */
export function listSubtree(root: XmlElement): XmlElement[] {
  const elements: XmlElement[] = [];
  function visitElement(element: XmlElement) {
    elements.push(element);
    element.children.forEach(visitElement);
  }
  visitElement(root);
  return elements;
}

export function getChildText(parent: XmlElement, name: string): string {
  return findChild(parent, name)?.text ?? '';
}
