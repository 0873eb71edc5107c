import {holdAndDrag} from '../../browser/longPress';
import type {Preview} from '../../browser/openPreview';
import {dragFingers} from '../../browser/touch';
import type {Scene} from '../Scene';

const RECORDING_DURATION_MS = 2500;
const LONG_NAME =
  'The Old Metropolitan Waterworks Pumping Station, north engine house';

/** Returns a prepare function that opens the sample scout and taps each named control. */
function tapInScout(...names: (string | RegExp)[]) {
  return async ({tap}: Preview) => {
    for (const name of ['Scouts', /^Mill Street Loft/, ...names]) {
      await tap(name);
    }
  };
}

async function recordMemo(preview: Preview) {
  await tapInScout('Memo')(preview);
  await preview.page.waitForTimeout(RECORDING_DURATION_MS);
}

async function recordVideo(preview: Preview) {
  await tapInScout('Video', 'Start recording')(preview);
  await preview.page.waitForTimeout(RECORDING_DURATION_MS);
}

async function searchScouts({tap, fillField}: Preview, query: string) {
  await tap('Scouts');
  await fillField('Search scouts', query);
}

export const scenes: Scene[] = [
  {name: 'scouts', prepare: ({tap}) => tap('Scouts')},
  {
    name: 'scouts-empty',
    query: {data: 'empty'},
    prepare: ({tap}) => tap('Scouts'),
  },
  {name: 'scouts-search', prepare: preview => searchScouts(preview, 'beams')},
  {
    name: 'scouts-no-results',
    prepare: preview => searchScouts(preview, 'attic'),
  },
  {
    name: 'scout-new',
    async prepare({tap, fillField}) {
      await tap('Scouts');
      await tap('New scout');
      await fillField('Title', LONG_NAME);
      await tap('Create');
      await tap('Add tab');
      await fillField('Name', LONG_NAME);
      await tap('Create');
    },
  },
  {name: 'scout-details', prepare: tapInScout('More', 'Edit details')},
  {name: 'scout-menu', prepare: tapInScout('More')},
  {name: 'scout-editor', prepare: tapInScout()},
  {name: 'scout-checklist', prepare: tapInScout(/^Power/)},
  {name: 'scout-typing', prepare: tapInScout(/^Power/, 'Edit note')},
  {name: 'scout-markup', prepare: tapInScout('Markup')},
  {name: 'scout-block-actions', prepare: tapInScout('Actions for South wall')},
  {name: 'scout-viewer', prepare: tapInScout('Open South wall')},
  {
    name: 'scout-viewer-markup',
    async prepare(preview) {
      await tapInScout(
        'Actions for South wall',
        'Mark up full screen',
        'Pen',
      )(preview);
      await dragFingers(
        preview.page,
        [
          {x: 100, y: 300},
          {x: 20, y: 300},
        ],
        [
          {x: 160, y: 300},
          {x: 240, y: 300},
        ],
      );
    },
  },
  {name: 'scout-camera', prepare: tapInScout('Photo', 'Take photo')},
  {
    name: 'scout-camera-denied',
    query: {permissions: 'denied'},
    prepare: tapInScout('Photo'),
  },
  {name: 'scout-camera-video', prepare: recordVideo},
  {
    name: 'scout-video',
    async prepare(preview) {
      await recordVideo(preview);
      await preview.tap('Done');
      await preview.screen.getByRole('button', {name: /^Open Video/}).waitFor();
    },
  },
  {name: 'scout-recorder', prepare: recordMemo},
  {
    name: 'scout-recorder-denied',
    query: {permissions: 'denied'},
    prepare: tapInScout('Memo'),
  },
  {
    name: 'scout-no-transcript',
    query: {transcription: 'missingLanguage'},
    async prepare(preview) {
      await recordMemo(preview);
      await preview.tap('Stop and save');
      await preview.screen.getByRole('alert').waitFor();
      await preview.screen.getByText('Type it').scrollIntoViewIfNeeded();
    },
  },
  {name: 'scout-notes', prepare: tapInScout('Make notes')},
  {name: 'scout-notes-inserted', prepare: tapInScout('Make notes', /^Insert/)},
  {name: 'scout-reorder', prepare: tapInScout('More', 'Reorder this tab')},
  {
    name: 'scout-drag',
    async prepare(preview) {
      const {screen} = preview;
      await tapInScout()(preview);
      await holdAndDrag(
        screen.getByLabel('Open South wall'),
        screen.getByTestId('drag overlay'),
        90,
      );
    },
  },
  {
    name: 'scout-move-to-tab',
    prepare: tapInScout('Actions for South wall', 'Move to tab'),
  },
  {name: 'scout-caption', prepare: tapInScout('Open South wall', 'Caption')},
  {
    name: 'scout-transcript',
    prepare: tapInScout(/^Actions for Two M18s/, 'Edit transcript'),
  },
  {name: 'scout-tabs', prepare: tapInScout('More', 'Edit tabs')},
  {name: 'scout-link-plot', prepare: tapInScout('Attach', /^Plot/)},
  {name: 'scout-sun', prepare: tapInScout('More', /^Sun/)},
  {
    name: 'scout-sun-empty',
    async prepare(preview) {
      await tapInScout('More', /^Sun/)(preview);
      await preview.fillField('Coordinates', '');
    },
  },
  {name: 'scout-export', prepare: tapInScout('Export PDF')},
];
