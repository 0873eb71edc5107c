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

/** Does not match "ER", "100 Ah" and "uh-uh". */
const HESITATION_PATTERN =
  /,? ?\b(?<!-)(?:[Uu]+[mh]+|[Ee]rm?|[Hh]+m+|(?<!\d )[Aa]h|[Bb]asically)\b(?!-),?/g;
const YOU_KNOW_PATTERN =
  /(\S+ )?\byou know\b,?(?! (?:if|whether|where|what|how|who)\b)/gi;
const TOPIC_CHANGE_PATTERN =
  /\b(?:(?:okay|ok|alright) so|oh and|oh yeah|what else(?! (?:is|was|runs|shares|needs|can|do|does)\b)|anyway|let(?: me|'s) see(?! (?:if|whether|what|how|where|the|an?|it|them|their|inside)\b)|moving on)\b/gi;
/** After these words the same phrase is a fact, as in "the power is okay so we can tie in". */
const FACT_CONTEXT_PATTERN =
  /(?:\b(?:is|are|was|were|be|not|looks?|seems?|said|says|keeps?|ask|check|know|find out)|n't|'s|'re) $/i;
const FACT_CONTEXT_LENGTH = 12;
const OPENING_FILLER_PATTERN =
  /^(?:(?:(?:okay|ok|alright|all right)(?! (?:to|for|with|by|until)\b|[ -]hand)|so(?! far)|well(?! (?:lit|over|under|above|below))|yeah|oh|and|also|i mean|right(?=,| so\b| okay\b| the\b|$))\b[, ]*)+/i;
/** A sentence that starts with "it", "they" or a correction is part of the one before. */
const SENTENCE_PATTERN =
  /(?:\b(?:approx|st|mr|mrs|ms|dr)\.|\bno\.(?= \d)|\.(?=\S)|[.;](?= (?:it|they)\b| no,? (?:wait|sorry)\b)|[^.!?;\n])+[.!?;]*/gi;

function removeFiller(transcript: string): string {
  return transcript
    .replace(HESITATION_PATTERN, '')
    .replace(YOU_KNOW_PATTERN, (phrase, previousWord = '') =>
      /^(?:do|did|don't|if|let|as) $/i.test(previousWord)
        ? phrase
        : previousWord,
    )
    .replace(TOPIC_CHANGE_PATTERN, (phrase, index: number, text: string) =>
      FACT_CONTEXT_PATTERN.test(
        text.slice(0, index).slice(-FACT_CONTEXT_LENGTH),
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
