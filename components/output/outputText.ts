import uniq from 'lodash-es/uniq';
import type {ConsoleState} from '../../domain/console/ConsoleState';
import type {OutputSettings} from '../../domain/console/output/OutputSettings';
import type {OutputStatus} from '../../domain/console/output/OutputStatus';
import {getSourceTitle} from '../../domain/network/Source';
import {
  getNetworkUniverse,
  PROTOCOL_NAMES,
} from '../../domain/network/universes';
import {formatNumberRanges} from '../../domain/text/formatNumberRanges';
import {intl} from '../../helpers/intl';
import {messages} from './messages';

const {formatMessage} = intl;

export function describeUniverses(universes: number[]): string {
  return formatMessage(messages.universes, {
    count: universes.length,
    list: formatNumberRanges(universes),
  });
}

/** Includes whatever keeps the stage darker than the faders say. */
export function describePhase(
  phase: OutputStatus['phase'],
  {isBlackout, grandMaster}: ConsoleState,
): string {
  const title = formatMessage(messages[phase]);
  if (isBlackout) {
    return formatMessage(messages.blackoutTitle, {title});
  }
  return grandMaster < 1
    ? formatMessage(messages.masterTitle, {title, level: grandMaster})
    : title;
}

function describeRoute(settings: OutputSettings): string[] {
  const {priority, unicastAddress} = settings;
  if (settings.protocol === 'sacn') {
    return [
      formatMessage(messages.priority, {priority}),
      settings.sacnDestination === 'unicast' ? unicastAddress : '',
    ];
  }
  const destinations = {
    nodes: formatMessage(messages.toNodes),
    broadcast: formatMessage(messages.toBroadcast),
    unicast: unicastAddress,
  };
  return [destinations[settings.artNetDestination]];
}

/** Returns text such as "sACN · Universe 2 · Priority 100". */
export function describeOutput(
  settings: OutputSettings,
  universes: number[],
  firstArtNetUniverse: number,
): string {
  const hasUniverses = universes.length > 0;
  const portAddresses = universes.map(
    universe =>
      getNetworkUniverse('artnet', universe, firstArtNetUniverse).universe,
  );
  return [
    settings.protocol === 'artnet' && hasUniverses
      ? formatMessage(messages.artNetUniverses, {
          list: formatNumberRanges(portAddresses),
        })
      : PROTOCOL_NAMES[settings.protocol],
    hasUniverses
      ? describeUniverses(universes)
      : formatMessage(messages.nothingTouched),
    ...describeRoute(settings),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns what keeps levels from the stage, or shares it with them. */
export function listStatusNotes(status: OutputStatus): string[] {
  const {stopCause, sharedSources, pendingUniverses, unreachableUniverses} =
    status;
  const notes: string[] = [];
  if (stopCause) {
    notes.push(formatMessage(messages[stopCause.kind], stopCause));
  }
  if (status.phase === 'live' && pendingUniverses.length > 0) {
    const universes = describeUniverses(pendingUniverses);
    notes.push(formatMessage(messages.pendingNote, {universes}));
  }
  if (unreachableUniverses.length > 0) {
    const universes = describeUniverses(unreachableUniverses);
    notes.push(formatMessage(messages.unreachableNote, {universes}));
  }
  if (sharedSources.length > 0) {
    const names = uniq(sharedSources.map(getSourceTitle));
    notes.push(formatMessage(messages.sharedNote, {names: names.join(', ')}));
  }
  return notes;
}
