import type {Preview} from '../../browser/openPreview';
import {TEST_LOGIN} from '../../stand-ins/fixture-library/sampleShareApi';
import type {Scene} from '../Scene';

async function signIn(
  {tap, fillField}: Preview,
  password = TEST_LOGIN.password,
) {
  await tap('Fixtures', 'GDTF Share', 'Sign in');
  await fillField('Username', TEST_LOGIN.userName);
  await fillField('Password', password);
  await tap('Sign in');
}

export const scenes: Scene[] = [
  {name: 'fixtures', prepare: ({tap}) => tap('Fixtures')},
  {
    name: 'fixtures-no-favorites',
    query: {data: 'empty'},
    prepare: ({tap}) => tap('Fixtures', 'Filter', 'Favourites'),
  },
  {
    name: 'fixtures-in-use',
    prepare: ({tap}) => tap('Fixtures', 'Actions for Profile 700', 'Delete'),
  },
  {
    name: 'fixtures-detail',
    prepare: ({tap}) => tap('Fixtures', /^Profile 700/),
  },
  {
    name: 'fixtures-picker-modes',
    prepare: ({tap}) => tap(/^Current show/, 'Patch fixtures', /^Profile 700/),
  },
  {
    name: 'fixtures-custom',
    prepare: ({tap}) =>
      tap('Fixtures', /^Profile 700/, 'More', 'Make a custom copy'),
  },
  {
    name: 'fixtures-custom-channel',
    prepare: ({tap}) =>
      tap('Fixtures', 'New fixture', 'Add channel', 'Add range'),
  },
  {
    name: 'fixtures-picker',
    prepare: ({tap}) => tap(/^Current show/, 'Patch fixtures'),
  },
  {
    name: 'fixtures-share-signed-out',
    prepare: ({tap}) => tap('Fixtures', 'GDTF Share'),
  },
  {
    name: 'fixtures-share-wrong-password',
    async prepare(preview) {
      await signIn(preview, 'wrong');
      await preview.screen.getByRole('alert').waitFor();
    },
  },
  {
    name: 'fixtures-share-results',
    async prepare(preview) {
      await signIn(preview);
      await preview.screen.getByText('Profile 1200').waitFor();
    },
  },
  {
    name: 'fixtures-share-revisions',
    async prepare(preview) {
      await signIn(preview);
      await preview.tap(/^Profile 1200/);
    },
  },
];
