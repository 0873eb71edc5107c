import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

// Copies package files that the app needs as data into JSON modules, which
// Metro, Vite, Jest and Node all load alike. It runs after every install.

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function readPackageFile(specifier: string, encoding: BufferEncoding): string {
  return readFileSync(require.resolve(specifier), encoding);
}

function writeModule(modulePath: string, content: Record<string, string>) {
  const outputPath = path.join(PROJECT_DIRECTORY, modulePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, JSON.stringify(content));
}

writeModule('formats/pdf/fonts.generated.json', {
  regular: readPackageFile(
    '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
    'base64',
  ),
  bold: readPackageFile(
    '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf',
    'base64',
  ),
});

// The legacy build supports the older web views of Android phones.
writeModule('components/pdf/pdfJs.generated.json', {
  library: readPackageFile('pdfjs-dist/legacy/build/pdf.min.mjs', 'utf8'),
  worker: readPackageFile('pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'utf8'),
});
