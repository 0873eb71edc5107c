import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {
  getExecArguments,
  INTERFACE_NAME,
  PHONE_ADDRESS,
} from '../network/namespaces';
import {waitUntil} from '../network/waitUntil';

const DISSECTOR_OPTIONS = [
  '--enable-heuristic',
  'acn',
  '-o',
  'acn.dmx_enable:TRUE',
];

export type Capture = Awaited<ReturnType<typeof startCapture>>;

/** Records the UDP packets that reach namespace from the phone. */
export async function startCapture(namespace: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'trimheight-capture-'));
  const capturePath = path.join(directory, 'phone.pcapng');
  const command = [
    'dumpcap',
    '-i',
    INTERFACE_NAME,
    '-f',
    `udp and src ${PHONE_ADDRESS}`,
    '-w',
    capturePath,
  ];
  const recorder = spawn('ip', getExecArguments(namespace, command), {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(recorder, 'exit');
  let log = '';
  recorder.stderr.on('data', chunk => (log += chunk));
  await waitUntil(() => expect(log).toContain(capturePath));

  return {
    /** Returns tshark's values of fieldNames for each packet so far that matches displayFilter. */
    readFields(displayFilter: string, ...fieldNames: string[]): string[][] {
      const fieldOptions = fieldNames.flatMap(name => ['-e', name]);
      return execFileSync(
        'tshark',
        [
          '-n',
          '-r',
          capturePath,
          ...DISSECTOR_OPTIONS,
          '-Y',
          displayFilter,
          '-T',
          'fields',
          ...fieldOptions,
        ],
        {encoding: 'utf8', stdio: 'pipe'},
      )
        .split('\n')
        .filter(Boolean)
        .map(line => line.split('\t'));
    },
    async stop() {
      recorder.kill();
      await exited;
      rmSync(directory, {recursive: true});
    },
  };
}
