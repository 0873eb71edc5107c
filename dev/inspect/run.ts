import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import type {Inspector} from './Inspector';

// Usage: npm run -s inspect -- FILE...

const INSPECTOR_DIRECTORY = path.join(__dirname, 'inspectors');

const inspectors = readdirSync(INSPECTOR_DIRECTORY)
  .map(
    (fileName): Inspector =>
      require(path.join(INSPECTOR_DIRECTORY, fileName)).inspector,
  )
  .sort(
    (first, second) =>
      Number(first.isFallback ?? false) - Number(second.isFallback ?? false),
  );

async function inspectFile(filePath: string): Promise<object> {
  const file = {
    name: path.basename(filePath),
    bytes: new Uint8Array(readFileSync(filePath)),
  };
  for (const inspector of inspectors) {
    if (await inspector.canRead(file)) {
      return inspector.read(file);
    }
  }
  throw new Error(`${file.name} is in no format that the app reads`);
}

async function inspectFiles(filePaths: string[]) {
  for (const file of filePaths) {
    try {
      console.log(JSON.stringify({file, ...(await inspectFile(file))}));
    } catch (error) {
      console.log(JSON.stringify({file, error: getErrorMessage(error)}));
      process.exitCode = 1;
    }
  }
}

inspectFiles(process.argv.slice(2));
