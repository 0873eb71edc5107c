import upperFirst from 'lodash-es/upperFirst';
import {LINE_PREFIXES} from '../text/lines';
import {classifyStatement, NOTE_GROUPS, type NoteGroup} from './groups';
import {formatQuantities} from './quantities';
import {splitStatements} from './statements';

export interface Note {
  group: NoteGroup;
  text: string;
}

/** A longer sentence is speech that the recognizer did not punctuate. */
const MAX_PUNCTUATED_WORD_COUNT = 18;

const HESITATION_PATTERN = /,? ?\b(?:u+m+|u+h+|erm?|h+m+|ah|basically)\b,?/gi;
const YOU_KNOW_PATTERN =
  /(\S+ )?\byou know\b,?(?! (?:if|whether|where|what|how|who)\b)/gi;
const TOPIC_CHANGE_PATTERN =
  /\b(?:(?:okay|ok|alright) so|oh and|oh yeah|what else|anyway|let me see|let's see(?! (?:if|whether|what|how))|moving on)\b/gi;
const OPENING_FILLER_PATTERN =
  /^(?:(?:okay|ok|alright|all right|so(?! far)|well(?! (?:lit|over|under|above|below))|yeah|oh|and|also|i mean|right(?=,| so\b| okay\b| the\b|$))\b[, ]*)+/i;
const SENTENCE_PATTERN =
  /(?:\b(?:approx|st|mr|mrs|ms|dr)\.|\.(?=\S)|[^.!?;\n])+[.!?;]*/gi;

function removeFiller(transcript: string): string {
  return transcript
    .replace(HESITATION_PATTERN, '')
    .replace(YOU_KNOW_PATTERN, (phrase, previousWord = '') =>
      /^(?:do|did|don't|if|let|as) $/i.test(previousWord)
        ? phrase
        : previousWord,
    )
    .replace(TOPIC_CHANGE_PATTERN, (phrase, index: number, text: string) =>
      // In "the power is okay so we can tie in", okay is the fact.
      /(?:\b(?:is|are|be|not|looks?|seems?)|n't|'s|'re) $/i.test(
        text.slice(0, index).slice(-8),
      )
        ? phrase
        : '\n',
    );
}

function trimStatement(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[ ,.]+|[ ,.;!]+$/g, '')
    .replace(OPENING_FILLER_PATTERN, '');
}

function splitSentence(sentence: string): string[] {
  const text = formatQuantities(trimStatement(sentence));
  const isPunctuated =
    /[.!?;]$/.test(sentence) &&
    text.split(' ').length <= MAX_PUNCTUATED_WORD_COUNT;
  return splitStatements(text, isPunctuated);
}

/** Turns an English transcript into grouped statements, in spoken order. Only filler is dropped. */
export function makeNotes(transcript: string): Note[] {
  const text = transcript
    .replace(/’/g, "'")
    .replace(/\b([ap])\.m(?:\.(?! [A-Z]))?/g, '$1m');
  return (removeFiller(text).match(SENTENCE_PATTERN) ?? [])
    .flatMap(splitSentence)
    .map(trimStatement)
    .filter(statement => /[^ ?]/.test(statement))
    .map(statement => ({
      group: classifyStatement(statement),
      text: upperFirst(statement),
    }));
}

/** Returns the body of a text block: a heading for each group, over its bullets or checklist. */
export function formatNotes(
  notes: readonly Note[],
  getHeading: (group: NoteGroup) => string,
): string {
  return NOTE_GROUPS.flatMap(group => {
    const prefix = LINE_PREFIXES[group === 'toDo' ? 'unchecked' : 'bullet'];
    const lines = notes
      .filter(note => note.group === group)
      .map(note => prefix + note.text.replace(/\s+/g, ' ').trim());
    return lines.length > 0
      ? [LINE_PREFIXES.heading + getHeading(group), ...lines]
      : [];
  }).join('\n');
}
