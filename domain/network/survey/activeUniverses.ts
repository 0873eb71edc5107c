import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import uniq from 'lodash-es/uniq';
import {getSourceTitle} from '../Source';
import {getUniverseKey, type NetworkUniverse} from '../universes';
import {listNamedSources} from './listNamedSources';
import type {SurveyResult} from './Survey';

export interface ActiveUniverse extends NetworkUniverse {
  senderTitles: string[];
  /** False when a console announces the universe but its levels have not been received. */
  hasLevels: boolean;
}

export function listActiveUniverses(
  result: Pick<SurveyResult, 'sources' | 'devices' | 'announcedUniverses'>,
): ActiveUniverse[] {
  const liveSources = listNamedSources(result).filter(
    ({status}) => status === 'live',
  );
  const groups = groupBy(
    [...liveSources, ...result.announcedUniverses],
    getUniverseKey,
  );
  return sortBy(
    Object.values(groups).map(senders => ({
      protocol: senders[0].protocol,
      universe: senders[0].universe,
      senderTitles: uniq(senders.map(getSourceTitle)),
      hasLevels: senders.some(sender => 'levels' in sender),
    })),
    getUniverseKey,
  );
}
