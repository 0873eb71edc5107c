import {strFromU8} from 'fflate';
import sortBy from 'lodash-es/sortBy';
import {mergeSources, NOT_DRIVEN} from '../../../domain/network/merge';
import {isDriving, type SourceSummary} from '../../../domain/network/Source';
import {getReportedName} from '../../../domain/network/survey/matchDevices';
import {createSurvey} from '../../../domain/network/survey/Survey';
import {getUniverseKey} from '../../../domain/network/universes';
import {parseCapture} from '../../stand-ins/network/parseCapture';
import type {Inspector} from '../Inspector';

const HEAD_SIZE = 4096;

function describeUniverse(sources: readonly SourceSummary[]) {
  const {levels} = mergeSources(sources.filter(isDriving));
  return {
    protocol: sources[0].protocol,
    universe: sources[0].universe,
    sources: sources.map(({name, address, priority, status}) => ({
      name,
      address,
      priority,
      status,
    })),
    levels: Array.from(levels, level => (level === NOT_DRIVEN ? null : level)),
  };
}

export const inspector: Inspector = {
  canRead: ({bytes}) =>
    /^\s*\{.*"payloadHex"/.test(strFromU8(bytes.subarray(0, HEAD_SIZE))),
  read(file) {
    const survey = createSurvey();
    const packets = parseCapture(file.bytes);
    for (const {port, bytes, sourceAddress, timeMs} of packets) {
      survey.receiver.expireSources(timeMs);
      survey.receivePacket(port, bytes, sourceAddress, timeMs);
    }
    const endMs = packets[packets.length - 1].timeMs;
    survey.receiver.expireSources(endMs);
    return {
      devices: survey
        .getResult(endMs)
        .devices.map(report => ({...report, name: getReportedName(report)})),
      universes: sortBy(
        survey.receiver.table.listUniverses().map(describeUniverse),
        getUniverseKey,
      ),
    };
  },
};
