import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {existsSync} from 'node:fs';
import {SaxesParser} from 'saxes';
import {Language, Parser} from 'web-tree-sitter';
import {findFiles, readText} from './project';

const NATIVE_DIRECTORIES = ['android', 'ios', 'modules'];
const XCODE_PROJECT_PATH = 'ios/Trimheight.xcodeproj/project.pbxproj';

export async function checkSwiftSyntax(): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      'node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm',
    ),
  );
  return findFiles(NATIVE_DIRECTORIES, /\.swift$/).flatMap(filePath => {
    const {rootNode} = parser.parse(readText(filePath))!;
    const [errorNode = rootNode] = rootNode.descendantsOfType('ERROR');
    return rootNode.hasError
      ? [`${filePath}:${errorNode!.startPosition.row + 1}: syntax error`]
      : [];
  });
}

export function checkXmlSyntax(): string[] {
  const problems: string[] = [];
  for (const fileName of findFiles(
    NATIVE_DIRECTORIES,
    /\.(entitlements|plist|storyboard|xcprivacy|xcscheme|xml)$/,
  )) {
    const parser = new SaxesParser({fileName, xmlns: true});
    parser.on('error', error => problems.push(error.message));
    parser.write(readText(fileName)).close();
  }
  return problems;
}

/** The project parses, every id and file that it names exists, and it compiles every Swift file. */
export function checkXcodeProject(): string[] {
  const source = readText(XCODE_PROJECT_PATH);
  const {objects = {}} = parseXcodeProject(source);
  const ids = [...new Set(source.match(/\b[0-9A-F]{24}\b/g))];
  const filePaths = [...source.matchAll(/path = (Trimheight\/[^;]+);/g)].map(
    ([, filePath]) => `ios/${filePath}`,
  );
  return [
    ...ids
      .filter(id => !(id in objects))
      .map(id => `${XCODE_PROJECT_PATH} refers to the missing object ${id}`),
    ...filePaths
      .filter(filePath => !existsSync(filePath))
      .map(filePath => `${filePath} does not exist`),
    ...findFiles(['ios'], /\.swift$/)
      .filter(filePath => !filePaths.includes(filePath))
      .map(filePath => `${filePath} is not in the Xcode project`),
  ];
}
