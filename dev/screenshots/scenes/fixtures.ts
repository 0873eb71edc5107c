import {TEST_LOGIN} from '../../stand-ins/fixture-library/sampleShareApi';
import {
  createScene,
  fillField,
  setControl,
  waitForText,
  type Scene,
  type Step,
} from '../Scene';

const OPEN_PROFILE = ['Fixtures', /^Profile 700/];
const OPEN_PICKER = [/^Current show/, 'Patch fixtures'];

function signIn(password = TEST_LOGIN.password): Step[] {
  return [
    'Sign in',
    fillField('Username', TEST_LOGIN.userName),
    fillField('Password', password),
    'Sign in',
  ];
}

const OPEN_SHARE = ['Fixtures', 'GDTF Share'];
const OPEN_REVISIONS = [...OPEN_SHARE, ...signIn(), /^Profile 1200/];

/** A tablet shows both panes, and has no such control. */
const showSpecifications: Step = async ({screen}) => {
  await screen.getByText('Modes').waitFor();
  const control = screen.getByRole('radio', {name: 'Specifications'});
  if (await control.isVisible()) {
    await control.tap();
  }
};

export const scenes: Scene[] = [
  createScene('fixtures', ['Fixtures']),
  createScene('fixtures-no-favorites', ['Fixtures', 'Filter', 'Favourites'], {
    data: 'empty',
  }),
  createScene('fixtures-in-use', [
    'Fixtures',
    'Actions for Profile 700',
    'Delete',
  ]),
  createScene('fixtures-detail', [...OPEN_PROFILE, /Shutter/]),
  createScene('fixtures-specifications', [...OPEN_PROFILE, showSpecifications]),
  createScene('fixtures-picker', OPEN_PICKER),
  createScene('fixtures-picker-modes', [...OPEN_PICKER, /^Profile 700/]),
  createScene('fixtures-picker-no-results', [
    ...OPEN_PICKER,
    fillField('Search fixtures', 'profile 1200'),
  ]),
  createScene('fixtures-picker-share', [
    ...OPEN_PICKER,
    fillField('Search fixtures', 'profile'),
    'Find on GDTF Share',
    ...signIn(),
    waitForText('Profile 1200'),
  ]),
  createScene('fixtures-custom', [
    ...OPEN_PROFILE,
    'More',
    'Make a custom copy',
  ]),
  createScene('fixtures-custom-channel', [
    'Fixtures',
    'New fixture',
    'Add channel',
    'Add range',
  ]),
  createScene('fixtures-share-signed-out', OPEN_SHARE),
  createScene('fixtures-share-wrong-password', [
    ...OPEN_SHARE,
    ...signIn('wrong'),
    waitForText(/didn’t accept/),
  ]),
  createScene('fixtures-share-results', [
    ...OPEN_SHARE,
    ...signIn(),
    waitForText('Profile 1200'),
  ]),
  createScene('fixtures-share-revisions', OPEN_REVISIONS),
  createScene('fixtures-share-download-failed', [
    ...OPEN_REVISIONS,
    setControl('gdtfShare', 'unreachable'),
    'Download',
    waitForText(/Couldn’t reach/),
  ]),
];
