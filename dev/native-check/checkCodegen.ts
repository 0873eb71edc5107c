import difference from 'lodash-es/difference';
import {existsSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  findFiles,
  OUTPUT_DIRECTORY,
  readAllText,
  readText,
  runReactNative,
} from './project';

const CODEGEN_DIRECTORY = `${OUTPUT_DIRECTORY}/codegen`;

/** Returns signatures such as `read(string, promise)`, ignoring case and nullability. */
function listSignatures(
  source: string,
  methodPattern: RegExp,
  typePattern: RegExp,
): string[] {
  return [...source.matchAll(methodPattern)].map(([, name, parameters]) => {
    const types = [...parameters.matchAll(typePattern)].map(([, type]) =>
      type.toLowerCase(),
    );
    return `${name}(${types.join(', ')})`;
  });
}

function listJavaSignatures(source: string): string[] {
  return listSignatures(
    source,
    /abstract [^(\n]* (\w+)\(([^)]*)\);/g,
    /(\w+) \w+(?:,|$)/g,
  );
}

function listKotlinSignatures(source: string): string[] {
  return listSignatures(source, /override fun (\w+)\(([^)]*)\)/g, /: (\w+)/g);
}

/** Returns method heads such as `(void)read:(NSString*)resolve:(RCTPromiseResolveBlock)`. */
function listObjectiveCSignatures(source: string): string[] {
  return [...source.matchAll(/^- (\([^;{]*)/gm)].map(([, head]) =>
    head
      .replace(/(:\([^)]*\))\s*\w+/g, '$1')
      .replace(/\s|_Nullable|nullable/g, ''),
  );
}

function findMissingMethods(moduleDirectory: string): string[] {
  const {codegenConfig} = JSON.parse(
    readText(`${moduleDirectory}/package.json`),
  );
  const missingMethods: string[] = [];

  if (existsSync(`${moduleDirectory}/android`)) {
    const specs = findFiles([moduleDirectory], /Native\w+\.ts$/).map(specPath =>
      readText(
        `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/${path.parse(specPath).name}Spec.java`,
      ),
    );
    missingMethods.push(
      ...difference(
        specs.flatMap(listJavaSignatures),
        listKotlinSignatures(readAllText([moduleDirectory], /\.kt$/)),
      ),
    );
  }

  if (existsSync(`${moduleDirectory}/ios`)) {
    const header = readText(
      `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`,
    );
    const protocols = header.match(/@protocol[^]*?@end/g) ?? [];
    missingMethods.push(
      ...difference(
        protocols.flatMap(listObjectiveCSignatures),
        listObjectiveCSignatures(readAllText([moduleDirectory], /\.mm$/)),
      ),
    );
  }

  return missingMethods.map(
    method => `${moduleDirectory} does not implement ${method}`,
  );
}

/** Codegen accepts every spec, and each in-app module implements the generated methods. */
export function checkCodegen(): string[] {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runReactNative([
    'codegen',
    '--path',
    '.',
    '--platform',
    'all',
    '--outputPath',
    CODEGEN_DIRECTORY,
  ]);
  return findFiles(['modules'], /package\.json$/)
    .map(filePath => path.dirname(filePath))
    .flatMap(findMissingMethods);
}
