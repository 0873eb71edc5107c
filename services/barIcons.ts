import ArrowLeftOutlined from '@ant-design/icons-svg/es/asn/ArrowLeftOutlined';
import BlockOutlined from '@ant-design/icons-svg/es/asn/BlockOutlined';
import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import CheckSquareOutlined from '@ant-design/icons-svg/es/asn/CheckSquareOutlined';
import CloseOutlined from '@ant-design/icons-svg/es/asn/CloseOutlined';
import CompassOutlined from '@ant-design/icons-svg/es/asn/CompassOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import ExportOutlined from '@ant-design/icons-svg/es/asn/ExportOutlined';
import FilterOutlined from '@ant-design/icons-svg/es/asn/FilterOutlined';
import FolderAddOutlined from '@ant-design/icons-svg/es/asn/FolderAddOutlined';
import FolderOutlined from '@ant-design/icons-svg/es/asn/FolderOutlined';
import FullscreenOutlined from '@ant-design/icons-svg/es/asn/FullscreenOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import ImportOutlined from '@ant-design/icons-svg/es/asn/ImportOutlined';
import InfoCircleOutlined from '@ant-design/icons-svg/es/asn/InfoCircleOutlined';
import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import NumberOutlined from '@ant-design/icons-svg/es/asn/NumberOutlined';
import PercentageOutlined from '@ant-design/icons-svg/es/asn/PercentageOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import RedoOutlined from '@ant-design/icons-svg/es/asn/RedoOutlined';
import ReloadOutlined from '@ant-design/icons-svg/es/asn/ReloadOutlined';
import SearchOutlined from '@ant-design/icons-svg/es/asn/SearchOutlined';
import SettingOutlined from '@ant-design/icons-svg/es/asn/SettingOutlined';
import StarFilled from '@ant-design/icons-svg/es/asn/StarFilled';
import StarOutlined from '@ant-design/icons-svg/es/asn/StarOutlined';
import ToolOutlined from '@ant-design/icons-svg/es/asn/ToolOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';
import UnorderedListOutlined from '@ant-design/icons-svg/es/asn/UnorderedListOutlined';

/** Native bars take image files: run `npm run icons` after changing this list. */
export const BAR_ICONS = {
  add: PlusOutlined,
  back: ArrowLeftOutlined,
  close: CloseOutlined,
  edit: EditOutlined,
  export: ExportOutlined,
  favorite: StarOutlined,
  favoriteFilled: StarFilled,
  files: FolderOutlined,
  filter: FilterOutlined,
  fixtures: BulbOutlined,
  fullscreen: FullscreenOutlined,
  importFile: ImportOutlined,
  info: InfoCircleOutlined,
  layers: BlockOutlined,
  list: UnorderedListOutlined,
  markup: HighlightOutlined,
  more: MoreOutlined,
  newFolder: FolderAddOutlined,
  number: NumberOutlined,
  percent: PercentageOutlined,
  plots: GatewayOutlined,
  redo: RedoOutlined,
  refresh: ReloadOutlined,
  remove: DeleteOutlined,
  scouts: CompassOutlined,
  search: SearchOutlined,
  select: CheckSquareOutlined,
  settings: SettingOutlined,
  toolbox: ToolOutlined,
  undo: UndoOutlined,
};

export type BarIconName = keyof typeof BAR_ICONS;
