import {fireEvent, waitFor} from '@testing-library/react-native';
import {selectRecords} from '../../store/records/selectors';
import {getVisibleScreen, press} from '../../test/launchApp';
import {openShow} from '../../test/openShow';

async function openPatchSheetExport(
  ...showArguments: Parameters<typeof openShow>
) {
  const app = await openShow(...showArguments);
  await press('Export');
  await press(/^Patch sheet/);
  return app;
}

test('saves to Files, also after expiry', async () => {
  const {store} = await openPatchSheetExport(['1/1'], {
    prepare: ({billing}) => billing.setStatus('expired'),
  });

  await press('XLSX');
  await press('Save to Files');

  await waitFor(() =>
    expect(selectRecords(store.getState(), 'fileItems')).toMatchObject([
      {name: 'Gala - Patch sheet.xlsx', category: 'Patch sheets'},
    ]),
  );
});

test('reports a missing character before a PDF is shared', async () => {
  const {services} = await openPatchSheetExport([['1/1', {label: '舞'}]]);

  await press('Share');
  await getVisibleScreen().findByText(/font doesn’t have 舞/);
  expect(services.sharing.sharedFiles).toEqual([]);
  await press('Continue');

  expect(services.sharing.sharedFiles).toMatchObject([
    {mimeType: 'application/pdf'},
  ]);
});

test('shows the cause of a failed write', async () => {
  const {services} = await openPatchSheetExport(['1/1']);
  jest
    .spyOn(services.fileStore, 'writeText')
    .mockRejectedValue(new Error('No space left'));

  await press('CSV');
  await press('Share');

  expect(
    await getVisibleScreen().findByText(/out of storage/),
  ).toBeOnTheScreen();
});

test('explains a PDF that the preview cannot open', async () => {
  await openPatchSheetExport(['1/1']);
  await press('Preview');
  const webView = await waitFor(() =>
    getVisibleScreen().getByLabelText('PDF pages'),
  );

  fireEvent(
    webView,
    'message',
    JSON.stringify({
      kind: 'failed',
      errorName: 'PasswordException',
      reason: '',
    }),
  );

  expect(
    getVisibleScreen().getByText(/protected by a password/),
  ).toBeOnTheScreen();
});

test.each([
  [/^Showfile/, 'Gala.stshow'],
  [/^MVR/, 'Gala.mvr'],
])('shares %s as %s', async (rowName, name) => {
  const {services} = await openShow(['1/1']);
  await press('Export');

  await press(rowName);
  await press('Share');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{name}]),
  );
});
