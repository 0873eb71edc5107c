import {defineScopedMessages} from '../../../helpers/intl';

export const messages = defineScopedMessages('scouts.notes', {
  title: 'Review notes',
  subtitle: 'Nothing is added until you insert',
  transcript: 'What was said',
  lighting: 'Lighting',
  power: 'Power',
  rigging: 'Rigging',
  access: 'Access',
  daylight: 'Daylight',
  measurements: 'Measurements',
  toDo: 'To do',
  other: 'Other',
  include: 'Include {text}',
  noteText: 'Note {number}',
  changeGroup: 'Change group of {text}',
  moveTo: 'Move to',
  addNote: 'Add a note',
  insert:
    '{count, plural, =0 {Insert} one {Insert # note} other {Insert # notes}}',
  inserted: 'Notes inserted below the memo',
  emptyTitle: 'No notes in this memo',
  emptyMessage:
    'Its transcript has only filler words. Edit the transcript and try again.',
});
