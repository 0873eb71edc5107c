import {defineScopedMessages} from '../../helpers/intl';

export const messages = defineScopedMessages('export', {
  format: 'Format',
  paper: 'Paper',
  preview: 'Preview',
  saveToFiles: 'Save to Files',
  saved: 'Saved “{name}” to Files',
  writing: 'Preparing the file',
  failed: 'Couldn’t export',
  saveFailed: 'Couldn’t save the file. {reason}',
  shareFailed: 'Couldn’t share the file. {reason}',
  missingTitle: 'Some characters won’t print',
  missingMessage:
    'The PDF’s font doesn’t have {characters}{otherCount, plural, =0 {} other { and # more}}. Each prints as a question mark.',
  continue: 'Continue',
  pdfDescription: 'For printing and sending to the crew',
  xlsxDescription: 'For Excel, Numbers and Sheets',
  csvDescription: 'For consoles and other software',
});
