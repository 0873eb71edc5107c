import type {Preview} from '../../browser/openPreview';
import type {Scene} from '../Scene';

type ControlName = string | RegExp;

/** Returns a step that opens the sample show and taps each control in turn. */
function tapInShow(...names: ControlName[]) {
  return async ({tap}: Preview) => {
    for (const name of [/^Current show/, ...names]) {
      await tap(name);
    }
  };
}

const SELECT_SPOTS = ['U1', 'More', /^Select fixtures/, /^101/, /^102/, /^103/];

export const scenes: Scene[] = [
  {name: 'shows', prepare: ({tap}) => tap('All shows')},
  {
    name: 'shows-empty',
    query: {data: 'empty'},
    prepare: ({tap}) => tap('Shows'),
  },
  {
    name: 'show-empty',
    query: {data: 'empty'},
    async prepare({tap, fillField}) {
      await tap('Create show');
      await fillField(
        'Name',
        'Spring Gala at the Old Corn Exchange, second week',
      );
      await tap('Create');
    },
  },
  {name: 'show-patch', prepare: tapInShow('U1')},
  {
    name: 'show-problems',
    async prepare({tap}) {
      await tap('All shows');
      await tap(/^Harbour Festival/);
    },
  },
  {
    name: 'show-search',
    async prepare(preview) {
      await tapInShow('Search')(preview);
      await preview.screen.getByRole('textbox').fill('2/40');
    },
  },
  {name: 'show-segment-cues', prepare: tapInShow('Cues')},
  {name: 'show-segment-plots', prepare: tapInShow('Plots')},
  {name: 'show-menu', prepare: tapInShow('More')},
  {name: 'show-filter', prepare: tapInShow('More', 'Sort and filter')},
  {name: 'show-selection', prepare: tapInShow(...SELECT_SPOTS)},
  {
    name: 'show-bulk-edit',
    prepare: tapInShow(...SELECT_SPOTS, 'Edit selected'),
  },
  {
    name: 'patch-readdress',
    prepare: tapInShow(...SELECT_SPOTS, 'Edit selected', 'Readdress'),
  },
  {
    name: 'patch-fixtures',
    async prepare(preview) {
      await tapInShow('U3', 'Patch fixtures')(preview);
      await preview.screen
        .getByRole('dialog')
        .getByRole('textbox')
        .fill('needle');
      await preview.tap(/Needle 200/);
      await preview.fillField('Quantity', '8');
      await preview.fillField('Label', 'Beam');
    },
  },
  {name: 'patch-edit', prepare: tapInShow(/^104/, 'Edit')},
  {name: 'patch-card', prepare: tapInShow(/^104/)},
  {
    name: 'patch-card-fault',
    prepare: tapInShow(/^101/, 'Fault', 'No data', 'Save'),
  },
  {name: 'paperwork-list', prepare: tapInShow('Export')},
  {name: 'paperwork-export', prepare: tapInShow('Export', /^Patch sheet/)},
  {
    name: 'paperwork-preview',
    async prepare(preview) {
      await tapInShow('Export', /^Patch sheet/, 'Preview')(preview);
      await preview.screen
        .frameLocator('iframe')
        .locator('canvas')
        .first()
        .waitFor();
    },
  },
];
