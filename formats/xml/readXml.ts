import {SaxesParser} from 'saxes';
import {ImportError} from '../../domain/imports/ImportError';
import {MAX_NESTING_DEPTH} from '../../domain/imports/limits';
import type {Task} from '../../domain/tasks/Task';
import type {Archive, ArchiveEntry} from '../archive/Archive';
import {streamEntryText} from '../archive/readEntry';
import type {XmlElement} from './XmlElement';

const TEXT_CHUNK_LENGTH = 16 * 1024;

interface XmlOptions {
  /** Elements below the root that are left out of the tree, with their descendants. */
  skippedNames?: ReadonlySet<string>;
}

// saxes expands no entity that a document declares, and fetches nothing.
function createTreeParser({skippedNames}: XmlOptions) {
  const parser = new SaxesParser({position: false, xmlns: false});
  const openElements: XmlElement[] = [];
  let skippedDepth = 0;
  let root: XmlElement | undefined;

  function appendText(text: string) {
    const element = openElements[openElements.length - 1];
    if (skippedDepth === 0 && element?.children.length === 0) {
      element.text += text;
    }
  }

  parser.on('opentag', ({name, attributes}) => {
    if (openElements.length + skippedDepth >= MAX_NESTING_DEPTH) {
      throw new ImportError({kind: 'nestingTooDeep'});
    }
    const parent = openElements[openElements.length - 1];
    if (skippedDepth > 0 || (parent && skippedNames?.has(name))) {
      skippedDepth += 1;
      return;
    }
    const element = {name, attributes, children: [], text: ''};
    if (parent) {
      parent.text = '';
      parent.children.push(element);
    }
    openElements.push(element);
  });
  parser.on('closetag', () => {
    if (skippedDepth > 0) {
      skippedDepth -= 1;
      return;
    }
    const element = openElements.pop();
    if (openElements.length === 0) {
      root = element;
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', ({message}) => {
    throw new ImportError({
      kind: 'malformedXml',
      lineNumber: parser.line,
      detail: message.replace(/\.$/, ''),
    });
  });

  return {
    // grandMA3 writes a NUL after the root element.
    write: (text: string) => parser.write(text.replaceAll('\0', '')),
    close(): XmlElement {
      parser.close();
      // saxes reports an error for a document without a complete root.
      return root!;
    },
  };
}

/** Parses a short document in one step. Throws ImportError. */
export function parseXml(text: string, options: XmlOptions = {}): XmlElement {
  const parser = createTreeParser(options);
  parser.write(text);
  return parser.close();
}

/** Parses a document of any length, with progress. */
export async function readXmlText(
  text: string,
  task: Task,
  options: XmlOptions = {},
): Promise<XmlElement> {
  const parser = createTreeParser(options);
  for (let offset = 0; offset < text.length; offset += TEXT_CHUNK_LENGTH) {
    parser.write(text.slice(offset, offset + TEXT_CHUNK_LENGTH));
    task.reportProgress(offset / text.length);
    await task.yieldIfDue();
  }
  return parser.close();
}

/** Parses an entry while it is inflated, so that its text is never in memory as a whole. */
export async function readXmlEntry(
  archive: Archive,
  entry: ArchiveEntry,
  task: Task,
  options: XmlOptions = {},
): Promise<XmlElement> {
  const parser = createTreeParser(options);
  await streamEntryText(archive, entry, task, parser.write);
  return parser.close();
}
