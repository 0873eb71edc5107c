import {execFile, execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import type {DmxProtocol} from '../../../domain/network/universes';
import {getExecArguments, PEER_ADDRESS} from './namespaces';
import {waitUntil} from './waitUntil';

const DISABLED_PLUGINS =
  'dummy espnet ftdidmx gpio karate kinet milinst opendmx openpixelcontrol osc pathport renard sandnet shownet spi stageprofi uartdmx usbdmx usbserial';
const DEVICE_NUMBERS = {artnet: 1, sacn: 2};
const RPC_PORT = 9010;

export type Ola = Awaited<ReturnType<typeof startOla>>;

function writeConfiguration(broadcastsArtNet: boolean): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'trimheight-ola-'));
  const writePlugin = (name: string, ...lines: string[]) =>
    writeFileSync(path.join(directory, `ola-${name}.conf`), lines.join('\n'));
  DISABLED_PLUGINS.split(' ').forEach(name =>
    writePlugin(name, 'enabled = false'),
  );
  const enabledLines = ['enabled = true', `ip = ${PEER_ADDRESS}`];
  writePlugin('e131', ...enabledLines);
  writePlugin(
    'artnet',
    ...enabledLines,
    `always_broadcast = ${broadcastsArtNet}`,
  );
  execFileSync('chown', ['-R', 'olad', directory]);
  return directory;
}

/** Starts olad with only its sACN and Art-Net plugins. Every OLA process stays inside namespace. */
export async function startOla(
  namespace: string,
  {broadcastsArtNet = false} = {},
) {
  const directory = writeConfiguration(broadcastsArtNet);
  // olad refuses to run as root.
  const daemonCommand = `setpriv --reuid=olad --regid=nogroup --clear-groups olad -c ${directory} --no-register-with-dns-sd`;
  const daemon = spawn(
    'ip',
    getExecArguments(namespace, daemonCommand.split(' ')),
    {
      stdio: 'ignore',
    },
  );
  const exited = once(daemon, 'exit');

  async function runCommand(command: string, ...extraArguments: string[]) {
    const {stdout} = await promisify(execFile)(
      'ip',
      getExecArguments(namespace, [...command.split(' '), ...extraArguments]),
    );
    return stdout;
  }

  // A client that finds no daemon starts one with every plugin enabled.
  await waitUntil(async () =>
    expect(await runCommand('ss -ltn')).toContain(`:${RPC_PORT}`),
  );
  await waitUntil(async () =>
    expect(await runCommand('ola_dev_info')).toContain('E1.31'),
  );

  const runPatch = (protocol: DmxProtocol, options: string) =>
    runCommand(`ola_patch -d ${DEVICE_NUMBERS[protocol]} ${options}`);

  return {
    /** For Art-Net, the Port-Address is universe modulo 16. */
    patchOutput: (protocol: DmxProtocol, universe: number, port = 0) =>
      runPatch(protocol, `-p ${port} -u ${universe}`),
    patchInput: (protocol: DmxProtocol, universe: number, port = 0) =>
      runPatch(protocol, `-i -p ${port} -u ${universe}`),
    unpatchOutput: (protocol: DmxProtocol, port = 0) =>
      runPatch(protocol, `-r -p ${port}`),
    /** Sends one packet. OLA has no keep-alive. */
    sendLevels: (universe: number, levels: readonly number[]) =>
      runCommand(`ola_set_dmx -u ${universe} -d ${levels.join()}`),
    async readLevels(universe: number): Promise<number[]> {
      const script = `fetch('http://127.0.0.1:9090/get_dmx?u=${universe}').then(response => response.text()).then(console.log)`;
      return JSON.parse(await runCommand('node -e', script)).dmx;
    },
    async stop() {
      daemon.kill();
      await exited;
      rmSync(directory, {recursive: true});
    },
  };
}
