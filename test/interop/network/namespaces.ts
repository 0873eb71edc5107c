import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';

export const PEER_ADDRESS = '192.0.2.1';
export const PHONE_ADDRESS = '192.0.2.2';
export const PREFIX_LENGTH = 24;
/** The name of the veth end in each namespace. */
export const INTERFACE_NAME = 'show0';

/** Two network namespaces that reach only each other. Neither has a default or multicast route. */
export interface NamespacePair {
  peer: string;
  phone: string;
  remove(): void;
}

function runIp(command: string): void {
  execFileSync('ip', command.split(' '));
}

/** Returns the arguments of `ip` that run command inside namespace. */
export function getExecArguments(namespace: string, command: string[]) {
  return ['netns', 'exec', namespace, ...command];
}

export function createNamespacePair(): NamespacePair {
  const prefix = `trimheight-${randomBytes(4).toString('hex')}`;
  const peer = `${prefix}-peer`;
  const phone = `${prefix}-phone`;
  runIp(`netns add ${peer}`);
  runIp(`netns add ${phone}`);
  runIp(
    `-n ${peer} link add ${INTERFACE_NAME} type veth peer name ${INTERFACE_NAME} netns ${phone}`,
  );
  for (const [namespace, address] of [
    [peer, PEER_ADDRESS],
    [phone, PHONE_ADDRESS],
  ]) {
    runIp(
      `-n ${namespace} address add ${address}/${PREFIX_LENGTH} brd + dev ${INTERFACE_NAME}`,
    );
    runIp(`-n ${namespace} link set ${INTERFACE_NAME} up`);
    runIp(`-n ${namespace} link set lo up`);
  }
  return {
    peer,
    phone,
    remove: () => [peer, phone].forEach(name => runIp(`netns delete ${name}`)),
  };
}
