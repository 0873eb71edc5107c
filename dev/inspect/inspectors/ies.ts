import {analyzeIes} from '../../../formats/ies/analyzeIes';
import {isIesFile} from '../../../formats/ies/isIesFile';
import {readIes} from '../../../formats/ies/readIes';
import type {Inspector} from '../Inspector';

export const inspector: Inspector = {
  canRead: ({bytes}) => isIesFile(bytes),
  read({bytes}) {
    const {
      candela,
      beamAngleDeg = null,
      fieldAngleDeg = null,
    } = analyzeIes(readIes(bytes)).output;
    return {peakCandela: candela, beamAngleDeg, fieldAngleDeg};
  },
};
