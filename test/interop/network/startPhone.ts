import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createObservable} from '../../../domain/events/Observable';
import {createShowNetwork} from '../../../domain/network/createShowNetwork';
import {createPhoneTransport} from '../../../platform/network/createPhoneTransport';
import {systemClock} from '../../../services/systemClock';
import {
  getExecArguments,
  INTERFACE_NAME,
  PHONE_ADDRESS,
  PREFIX_LENGTH,
} from './namespaces';
import type {AgentMessage, AgentRequest} from './udpAgent';

// The Transport and react-native-udp's JavaScript need only these parts of React Native.
jest.mock('react-native', () => {
  const emitter = new (require('node:events').EventEmitter)();
  return {
    // node:dgram, like iOS, broadcasts only after setBroadcast.
    Platform: {OS: 'ios'},
    NativeModules: {UdpSockets: {}},
    DeviceEventEmitter: {
      emit: (name: string, body: unknown) => emitter.emit(name, body),
      addListener(name: string, listener: () => void) {
        emitter.on(name, listener);
        return {remove: () => emitter.off(name, listener)};
      },
    },
  };
});

const NATIVE_METHODS = [
  'createSocket',
  'bind',
  'setBroadcast',
  'addMembership',
  'dropMembership',
  'send',
  'close',
];

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Returns the phone's own Transport, with its sockets inside namespace. */
export async function startPhone(namespace: string) {
  const agentPath = require.resolve('./udpAgent');
  const agent = spawn(
    'ip',
    getExecArguments(namespace, [process.execPath, '--import=tsx', agentPath]),
    {stdio: ['ignore', 'inherit', 'inherit', 'ipc']},
  );
  const exited = once(agent, 'exit');
  await once(agent, 'message');

  const callbacks: unknown[] = [];
  for (const method of NATIVE_METHODS) {
    NativeModules.UdpSockets[method] = (...parameters: unknown[]) => {
      const callId = callbacks.push(parameters.at(-1)) - 1;
      if (!agent.killed) {
        agent.send({callId, method, parameters} satisfies AgentRequest);
      }
    };
  }
  agent.on('message', (message: AgentMessage) => {
    if ('eventName' in message) {
      DeviceEventEmitter.emit(message.eventName, message.body);
      return;
    }
    const callback = callbacks[message.callId];
    if (typeof callback === 'function') {
      callback(message.error, message.result);
    }
  });

  const showNetwork = createShowNetwork();
  showNetwork.setInterfaces([
    {
      name: INTERFACE_NAME,
      kind: 'ethernet',
      address: PHONE_ADDRESS,
      prefixLength: PREFIX_LENGTH,
    },
  ]);
  const lifecycle = {isForeground: createObservable(true)};
  return {
    clock: systemClock,
    showNetwork,
    transport: createPhoneTransport(showNetwork, lifecycle),
    async stop() {
      agent.kill();
      await exited;
    },
  };
}
