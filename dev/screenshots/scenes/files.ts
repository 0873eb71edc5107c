import {readFileSync} from 'node:fs';
import type {Preview} from '../../browser/openPreview';
import {createScene, setControl, waitForText, type Scene} from '../Scene';

const BUNDLE_BYTES = readFileSync('test/inputs/version-1.stbundle');
const ENABLE_SYNC = ['Settings', /^Sync/, 'Sync with iCloud'];

async function openFile(
  {tap, pickFile, screen}: Preview,
  name: string,
  bytes: Uint8Array,
  expectedText: string,
) {
  await tap('Files');
  await tap('Add');
  await pickFile(/^Open a bundle/, {name, bytes});
  await screen.getByText(expectedText).waitFor();
}

export const scenes: Scene[] = [
  createScene('files', ['Files']),
  createScene('files-empty', ['Files'], {data: 'empty'}),
  createScene('files-folder', ['Files', /^Tour pack/]),
  createScene('files-category', ['Files', 'Sort and filter', 'PDFs', 'Done']),
  createScene('files-no-match', ['Files', 'Favourites', 'Manuals']),
  createScene('files-filter', ['Files', 'Sort and filter']),
  createScene('files-add', ['Files', 'Add']),
  createScene('files-link', ['Files', 'Add', /^Add link/, 'Save']),
  createScene('files-actions', ['Files', 'Actions for Get-in schedule.pdf']),
  createScene('files-select', ['Files', 'Select', /^Tour pack/, /^FOH switch/]),
  createScene('files-move', ['Files', 'Actions for Fixture data', 'Move']),
  createScene('files-image', ['Files', /^Show network/]),
  createScene('files-gdtf', ['Files', /^Fixture data/, /^Profile 700/]),
  {
    name: 'files-pdf',
    async prepare({tap, page}) {
      await tap('Files');
      await tap(/^Get-in schedule/);
      await page.frameLocator('iframe').locator('canvas').waitFor();
    },
  },
  {
    name: 'files-bundle',
    prepare: preview =>
      openFile(preview, 'Venue pack.stbundle', BUNDLE_BYTES, 'Add to Files'),
  },
  {
    name: 'files-incoming',
    prepare: preview =>
      openFile(
        preview,
        'Dimmer manual.pdf',
        Buffer.from('%PDF-1.7'.padEnd(2_400_000)),
        '2.4 MB',
      ),
  },
  createScene('recently-deleted', ['Settings', /^Recently Deleted/]),
  createScene('recently-deleted-empty', ['Settings', /^Recently Deleted/], {
    data: 'empty',
  }),
  {
    name: 'files-bundle-damaged',
    prepare: preview =>
      openFile(
        preview,
        'Venue pack.stbundle',
        BUNDLE_BYTES.subarray(0, 200),
        'The file is incomplete',
      ),
  },
  createScene('recently-deleted-erase', [
    'Settings',
    /^Recently Deleted/,
    'Erase all',
  ]),
  createScene(
    'recovery-write-failed',
    [
      'Settings',
      setControl('storage', 'full'),
      'Feet',
      waitForText('Your latest changes aren’t saved'),
    ],
    {data: 'empty'},
  ),
  createScene('settings-storage', [
    'Settings',
    ({screen}) => screen.getByText('Privacy').scrollIntoViewIfNeeded(),
  ]),
  createScene('sync-off', ['Settings', /^Sync/]),
  createScene('sync-on', [...ENABLE_SYNC, 'Sync now']),
  createScene('sync-signed-out', ENABLE_SYNC, {cloud: 'signedOut'}),
  createScene('sync-storage-full', [...ENABLE_SYNC, 'Sync now'], {
    cloud: 'storageFull',
  }),
  createScene(
    'sync-conflicts',
    [...ENABLE_SYNC, 'Sync now', /^Changed on two devices/],
    {cloud: 'conflicting'},
  ),
  createScene('subscription-trial', ['Settings', /^Subscription/]),
  createScene('subscription-trial-ending', [], {entitlement: 'trialEnding'}),
  createScene('subscription-active', ['Settings', /^Subscription/], {
    entitlement: 'active',
  }),
  createScene(
    'subscription-expired',
    ['Settings', /^Subscription/, 'Restore purchases'],
    {entitlement: 'expired'},
  ),
  createScene('paywall', ['Files', 'Add'], {entitlement: 'expired'}),
  createScene('paywall-refused', ['Files', 'Add', /^Subscribe for/], {
    entitlement: 'expired',
    appStore: 'refused',
  }),
  createScene(
    'paywall-unreachable',
    ['Settings', /^Subscription/, 'See plans'],
    {appStore: 'unreachable'},
  ),
  createScene('terms', ['Settings', 'Terms of use']),
  createScene('privacy', ['Settings', 'Privacy']),
];
