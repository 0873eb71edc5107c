import {launchApp, selectTab} from '../test/launchApp';

const mockLoadModule = jest.fn((_name: string) => ({}));

jest.mock('@cantoo/pdf-lib', () => mockLoadModule('PDF library'));
jest.mock('xlsx', () => mockLoadModule('XLSX library'));
jest.mock('../components/pdf/pdfJs.generated.json', () =>
  mockLoadModule('PDF viewer'),
);
jest.mock('../domain/gels/catalog.json', () => mockLoadModule('gel catalog'));
jest.mock('../domain/photometrics/catalog.json', () =>
  mockLoadModule('photometric catalog'),
);
jest.mock('../formats/pdf/fonts.generated.json', () => mockLoadModule('fonts'));

test('loads no export library, font or catalog for the five tabs', async () => {
  await launchApp();

  for (const screenName of ['Plots', 'Scouts', 'Fixtures', 'Files'] as const) {
    await selectTab(screenName);
  }

  expect(mockLoadModule).not.toHaveBeenCalled();
});
