import AimOutlined from '@ant-design/icons-svg/es/asn/AimOutlined';
import ApartmentOutlined from '@ant-design/icons-svg/es/asn/ApartmentOutlined';
import AppstoreOutlined from '@ant-design/icons-svg/es/asn/AppstoreOutlined';
import BgColorsOutlined from '@ant-design/icons-svg/es/asn/BgColorsOutlined';
import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import CompassOutlined from '@ant-design/icons-svg/es/asn/CompassOutlined';
import FileOutlined from '@ant-design/icons-svg/es/asn/FileOutlined';
import FileTextOutlined from '@ant-design/icons-svg/es/asn/FileTextOutlined';
import FilterOutlined from '@ant-design/icons-svg/es/asn/FilterOutlined';
import FolderOutlined from '@ant-design/icons-svg/es/asn/FolderOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import LineChartOutlined from '@ant-design/icons-svg/es/asn/LineChartOutlined';
import NumberOutlined from '@ant-design/icons-svg/es/asn/NumberOutlined';
import PlayCircleOutlined from '@ant-design/icons-svg/es/asn/PlayCircleOutlined';
import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import StarOutlined from '@ant-design/icons-svg/es/asn/StarOutlined';
import ThunderboltOutlined from '@ant-design/icons-svg/es/asn/ThunderboltOutlined';
import {getFixtureTypeTitle} from '../domain/fixtures/FixtureType';
import {findRecord, getParentReference} from '../domain/records/relations';
import type {
  RecordTables,
  RecordTypes,
  TableName,
  TableRecord,
} from '../domain/records/tables';
import {getBlockTitle} from '../domain/scout/text/excerpt';
import {defineScopedMessages, intl} from './intl';

const kindMessages = defineScopedMessages<TableName>('recordKind', {
  cues: 'Cue',
  curves: 'Curve',
  customModifiers: 'Modifier',
  customSymbols: 'Plot symbol',
  devices: 'Network device',
  effects: 'Effect',
  fileItems: 'File',
  fixtureTypes: 'Fixture type',
  folders: 'Folder',
  palettes: 'Palette',
  patchEntries: 'Fixture',
  photometricProfiles: 'Photometric profile',
  plots: 'Plot',
  presets: 'Preset',
  scoutBlocks: 'Note',
  scouts: 'Scout',
  shows: 'Show',
});

const messages = defineScopedMessages('record', {
  inParent: '{kind} in {parent}',
  text: 'Note',
  photo: 'Photo',
  video: 'Video',
  memo: 'Voice memo',
  file: 'File',
  plot: 'Plot',
  link: 'Link',
});

const ICONS = {
  cues: PlayCircleOutlined,
  curves: LineChartOutlined,
  customModifiers: FilterOutlined,
  customSymbols: StarOutlined,
  devices: ApartmentOutlined,
  effects: ThunderboltOutlined,
  fileItems: FileOutlined,
  fixtureTypes: BulbOutlined,
  folders: FolderOutlined,
  palettes: BgColorsOutlined,
  patchEntries: NumberOutlined,
  photometricProfiles: AimOutlined,
  plots: GatewayOutlined,
  presets: AppstoreOutlined,
  scoutBlocks: FileTextOutlined,
  scouts: CompassOutlined,
  shows: ProfileOutlined,
};

type TypedRecord = {
  [Name in TableName]: {tableName: Name; record: RecordTypes[Name]};
}[TableName];

function getKindLabel({tableName, record}: TypedRecord): string {
  if (tableName === 'scoutBlocks') {
    return intl.formatMessage(messages[record.kind]);
  }
  const isLink = tableName === 'fileItems' && record.kind === 'link';
  return intl.formatMessage(isLink ? messages.link : kindMessages[tableName]);
}

function getOwnTitle({tableName, record}: TypedRecord): string {
  switch (tableName) {
    case 'devices':
      return record.name || record.ip;
    case 'fixtureTypes':
      return getFixtureTypeTitle(record);
    case 'patchEntries':
      return `${record.fixtureNumber} ${record.label}`.trim();
    case 'scoutBlocks':
      return getBlockTitle(record);
    case 'scouts':
      return record.title;
    default:
      return record.name;
  }
}

/** Names a record of any table for a list, with what it is and what it is in. */
export function describeRecord(tables: RecordTables, tableRecord: TableRecord) {
  const kind = getKindLabel(tableRecord as TypedRecord);
  const reference = getParentReference(tableRecord.record);
  const parent = reference && findRecord(tables, reference);
  return {
    icon: ICONS[tableRecord.tableName],
    title: getOwnTitle(tableRecord as TypedRecord) || kind,
    context: parent
      ? intl.formatMessage(messages.inParent, {
          kind,
          parent: getOwnTitle({
            tableName: reference.tableName,
            record: parent,
          } as TypedRecord),
        })
      : kind,
  };
}
