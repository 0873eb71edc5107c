import {strFromU8} from 'fflate';
import {number, object, string} from 'yup';
import {getErrorMessage} from '../../../domain/text/getErrorMessage';
import type {UdpPacket} from './MemoryTransport';

export interface TimedPacket extends UdpPacket {
  timeMs: number;
}

const LINE_SCHEMA = object({
  timeMs: number().default(0),
  sourceAddress: string().required(),
  destinationAddress: string().default(''),
  port: number().required(),
  payloadHex: string()
    .defined()
    .matches(
      /^([\da-f]{2})*$/i,
      'payloadHex must be pairs of hexadecimal digits',
    ),
});

/** Reads a packet capture that has one JSON object per line. Other fields of a line pass through. */
export function parseCapture(bytes: Uint8Array): TimedPacket[] {
  return strFromU8(bytes)
    .split(/\r\n?|\n/)
    .flatMap((line, index) => {
      if (line.trim() === '') {
        return [];
      }
      try {
        const {payloadHex, ...fields} = LINE_SCHEMA.validateSync(
          JSON.parse(line),
        );
        return {
          ...fields,
          bytes: new Uint8Array(Buffer.from(payloadHex, 'hex')),
        };
      } catch (cause) {
        throw new Error(
          `Line ${index + 1} is not a packet: ${getErrorMessage(cause)}`,
          {cause},
        );
      }
    });
}
