import difference from 'lodash-es/difference';
import intersection from 'lodash-es/intersection';
import partition from 'lodash-es/partition';
import uniq from 'lodash-es/uniq';
import type {DevicePort, DeviceReport} from '../records';
import {isDriving} from '../Source';
import {
  getNetworkUniverse,
  getShowUniverse,
  isValidUniverse,
  type NetworkUniverse,
} from '../universes';
import type {Finding, RigCheckInput} from './Finding';

type OffByOne = Extract<Finding, {kind: 'offByOne'}>;

/** A console or a visualizer lists ports too, but no fixture is connected to them. */
function listOutputs({type, ports}: DeviceReport): DevicePort[] {
  return type === 'node'
    ? ports.filter(({direction}) => direction === 'output')
    : [];
}

function listShowUniverses(
  universes: readonly NetworkUniverse[],
  {firstArtNetUniverse}: RigCheckInput,
): number[] {
  return uniq(
    universes.map(universe => getShowUniverse(universe, firstArtNetUniverse)),
  );
}

function listActiveOutputs(device: DeviceReport): DevicePort[] {
  return listOutputs(device).filter(port => port.isActive);
}

/** Returns the show universes that are received, or that a node reports as active. */
function listUniversesWithData(input: RigCheckInput): number[] {
  return listShowUniverses(
    [
      ...input.sources.filter(isDriving),
      ...input.devices.flatMap(listActiveOutputs),
    ],
    input,
  );
}

function findIdleOutputs(input: RigCheckInput): Finding[] {
  const expectedUniverses = intersection(
    input.patchedUniverses,
    listUniversesWithData(input),
  );
  const [reporting, idle] = partition(
    input.devices
      .map(device => ({
        kind: 'idleOutputs' as const,
        device,
        showUniverses: difference(
          intersection(
            expectedUniverses,
            listShowUniverses(listOutputs(device), input),
          ),
          listShowUniverses(listActiveOutputs(device), input),
        ),
      }))
      .filter(({showUniverses}) => showUniverses.length > 0),
    ({device}) => listActiveOutputs(device).length > 0,
  );
  const devices = idle.map(({device}) => device);
  return devices.length > 0
    ? [...reporting, {kind: 'idleNodes', devices}]
    : reporting;
}

/** Returns showUniverse as Art-Net when the devices use only Art-Net, and otherwise as sACN. */
function getRigUniverse(
  showUniverse: number,
  {devices, firstArtNetUniverse}: RigCheckInput,
): NetworkUniverse {
  const used = devices.flatMap(device => [
    ...device.sentUniverses,
    ...device.ports,
  ]);
  const isArtNetRig =
    used.length > 0 && used.every(({protocol}) => protocol === 'artnet');
  const artNetUniverse = getNetworkUniverse(
    'artnet',
    showUniverse,
    firstArtNetUniverse,
  );
  return isArtNetRig && isValidUniverse(artNetUniverse)
    ? artNetUniverse
    : {protocol: 'sacn', universe: showUniverse};
}

function findMissingUniverses(input: RigCheckInput): Finding[] {
  const outputs = input.devices.flatMap(listOutputs);
  const missing = difference(
    input.patchedUniverses,
    listUniversesWithData(input),
  );
  const findings: Finding[] = input.devices
    .map(device => ({
      kind: 'noData' as const,
      device,
      showUniverses: intersection(
        missing,
        listShowUniverses(listOutputs(device), input),
      ),
    }))
    .filter(({showUniverses}) => showUniverses.length > 0);
  const showUniverses = difference(missing, listShowUniverses(outputs, input));
  if (showUniverses.length > 0) {
    const firstUniverse = getRigUniverse(showUniverses[0], input);
    findings.push({kind: 'unchecked', showUniverses, firstUniverse});
  }
  return findings;
}

/**
 * An off-by-one is likely when some universes fall outside the patch, and
 * moving all of them by one both fits the patch and fills a gap in it.
 */
function findOffByOne(
  input: RigCheckInput,
  listUniverses: (device: DeviceReport) => NetworkUniverse[],
): OffByOne[] {
  const {patchedUniverses} = input;
  // A universe that reaches a node by unicast is no gap.
  const covered = listShowUniverses(
    input.devices.flatMap(device => [
      ...listUniverses(device),
      ...listActiveOutputs(device),
    ]),
    input,
  );
  const fitsPatch = (universes: number[]) =>
    difference(universes, patchedUniverses).length === 0;

  return (['artnet', 'sacn'] as const).flatMap(protocol => {
    const listOwnUniverses = (device: DeviceReport) =>
      listUniverses(device).filter(universe => universe.protocol === protocol);

    function checkDevices(devices: DeviceReport[]): OffByOne[] {
      const networkUniverses = devices.flatMap(listOwnUniverses);
      const showUniverses = listShowUniverses(networkUniverses, input);
      const shift = [-1, 1].find(candidate => {
        const shifted = showUniverses.map(universe => universe + candidate);
        return fitsPatch(shifted) && difference(shifted, covered).length > 0;
      });
      if (shift === undefined || fitsPatch(showUniverses)) {
        return [];
      }
      const universes = uniq(networkUniverses.map(({universe}) => universe));
      const expectedUniverses = universes.map(universe => universe + shift);
      return [
        {kind: 'offByOne', devices, protocol, universes, expectedUniverses},
      ];
    }

    const devices = input.devices.filter(
      device => listOwnUniverses(device).length > 0,
    );
    const rigFindings = checkDevices(devices);
    return rigFindings.length > 0
      ? rigFindings
      : devices.flatMap(device => checkDevices([device]));
  });
}

function findUnpatchedPorts(
  devices: DeviceReport[],
  input: RigCheckInput,
): Finding[] {
  return devices.flatMap(device => {
    const ports = listOutputs(device).filter(
      port =>
        !input.patchedUniverses.includes(
          getShowUniverse(port, input.firstArtNetUniverse),
        ),
    );
    return ports.length > 0 ? {kind: 'unpatchedPorts', device, ports} : [];
  });
}

export function compareWithPatch(input: RigCheckInput): Finding[] {
  if (input.patchedUniverses.length === 0) {
    return [];
  }
  const shiftedOutputs = findOffByOne(input, listOutputs);
  const explainedDevices = shiftedOutputs.flatMap(({devices}) => devices);
  return [
    ...findOffByOne(input, ({sentUniverses}) => sentUniverses),
    ...shiftedOutputs,
    ...findMissingUniverses(input),
    ...findIdleOutputs(input),
    ...findUnpatchedPorts(difference(input.devices, explainedDevices), input),
  ];
}
