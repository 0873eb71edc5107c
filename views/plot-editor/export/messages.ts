import {defineScopedMessages} from '../../../helpers/intl';

export const exportMessages = defineScopedMessages('plotExport', {
  title: 'Export plot',
  paper: 'Paper',
  scale: 'Scale',
  orientation: 'Orientation',
  landscape: 'Landscape',
  portrait: 'Portrait',
  automatic: 'Automatic',
  measuring: 'Vector sheet',
  fitToPage: 'Fit to page',
  pdfDescription: 'Vector sheet · {scale} on {paperName}',
  pngDescription: 'Picture of the sheet · {length, number} pixels',
  hiddenLayers:
    '{count, plural, one {# hidden layer is} other {# hidden layers are}} left out.',
  noScale:
    'This plot has no scale yet. Set one with the Scale tool to print it to scale.',
  titleBlock: 'Title block and notes',
  titleBlockHint:
    'Production, venue, designer and revision come from the show.',
  drawingTitle: 'Drawing title',
  drafter: 'Drawn by',
  contact: 'Contact',
  notes: 'Notes',
});
