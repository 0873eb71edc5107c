import BgColorsOutlined from '@ant-design/icons-svg/es/asn/BgColorsOutlined';
import ClusterOutlined from '@ant-design/icons-svg/es/asn/ClusterOutlined';
import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import FieldBinaryOutlined from '@ant-design/icons-svg/es/asn/FieldBinaryOutlined';
import FieldTimeOutlined from '@ant-design/icons-svg/es/asn/FieldTimeOutlined';
import LineChartOutlined from '@ant-design/icons-svg/es/asn/LineChartOutlined';
import ProfileOutlined from '@ant-design/icons-svg/es/asn/ProfileOutlined';
import RadarChartOutlined from '@ant-design/icons-svg/es/asn/RadarChartOutlined';
import SunOutlined from '@ant-design/icons-svg/es/asn/SunOutlined';
import TableOutlined from '@ant-design/icons-svg/es/asn/TableOutlined';

export const LIVE_TOOLS = [
  {screenName: 'NetworkDevices', icon: ClusterOutlined},
  {screenName: 'DmxViewer', icon: TableOutlined},
  {screenName: 'Console', icon: ControlOutlined},
  {screenName: 'ProtocolDetector', icon: RadarChartOutlined},
] as const;

export const OFFLINE_TOOLS = [
  {screenName: 'Timecode', icon: FieldTimeOutlined},
  {screenName: 'Photometrics', icon: SunOutlined},
  {screenName: 'Dip', icon: FieldBinaryOutlined},
  {screenName: 'Cct', icon: BgColorsOutlined},
  {screenName: 'Curves', icon: LineChartOutlined},
  {screenName: 'Shows', icon: ProfileOutlined},
] as const;

export type Tool = (typeof LIVE_TOOLS | typeof OFFLINE_TOOLS)[number];
