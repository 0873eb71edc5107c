import {createMemoryFileStore} from '../../dev/stand-ins/core/MemoryFileStore';
import {createTask} from '../../domain/tasks/Task';
import {readGdtf} from '../../formats/gdtf/readGdtf';
import {buildZip} from './archives';

export function readGdtfBytes(bytes: Uint8Array) {
  return readGdtf(
    createMemoryFileStore(new Map([['a.gdtf', bytes]])),
    'a.gdtf',
    createTask(),
  );
}

export function readGdtfParts({
  channels = '',
  geometries = '<Geometry Name="Body"/>',
  relations = '',
  other = '',
}) {
  const description = `<GDTF><FixtureType Name="Spot" FixtureTypeID="AB-12">
    <Geometries>${geometries}</Geometries>
    <DMXModes><DMXMode Name="Basic" Geometry="Body">
      <DMXChannels>${channels}</DMXChannels><Relations>${relations}</Relations>
    </DMXMode></DMXModes>${other}
  </FixtureType></GDTF>`;
  return readGdtfBytes(buildZip({'description.xml': description}));
}

export function buildChannelXml(
  attribute: string,
  fields = 'Geometry="Body" Offset="1"',
  functions = '',
) {
  return `<DMXChannel ${fields}><LogicalChannel Attribute="${attribute}">${functions}</LogicalChannel></DMXChannel>`;
}
