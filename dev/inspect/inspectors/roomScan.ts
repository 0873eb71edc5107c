import {strFromU8} from 'fflate';
import round from 'lodash-es/round';
import {createRoomPlot} from '../../../domain/plot/createRoomPlot';
import {isRun} from '../../../domain/plot/elements';
import {getRunLengthMeters} from '../../../domain/plot/loads';
import {isRoomScan} from '../../../formats/room-scan/isRoomScan';
import {readRoomScan} from '../../../formats/room-scan/readRoomScan';
import type {Inspector} from '../Inspector';

export const inspector: Inspector = {
  canRead: ({bytes}) => isRoomScan(strFromU8(bytes.subarray(0, 65536))),
  read({name, bytes}) {
    const plot = createRoomPlot(readRoomScan(strFromU8(bytes)), {name});
    return {
      wallLengthsMeters: plot.elements
        .filter(isRun)
        .map(wall => round(getRunLengthMeters(plot, wall), 4)),
    };
  },
};
