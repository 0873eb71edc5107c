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
import FolderOutlined from '@ant-design/icons-svg/es/asn/FolderOutlined';
import FullscreenOutlined from '@ant-design/icons-svg/es/asn/FullscreenOutlined';
import GatewayOutlined from '@ant-design/icons-svg/es/asn/GatewayOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import MoreOutlined from '@ant-design/icons-svg/es/asn/MoreOutlined';
import NumberOutlined from '@ant-design/icons-svg/es/asn/NumberOutlined';
import PercentageOutlined from '@ant-design/icons-svg/es/asn/PercentageOutlined';
import RedoOutlined from '@ant-design/icons-svg/es/asn/RedoOutlined';
import SearchOutlined from '@ant-design/icons-svg/es/asn/SearchOutlined';
import SettingOutlined from '@ant-design/icons-svg/es/asn/SettingOutlined';
import StarFilled from '@ant-design/icons-svg/es/asn/StarFilled';
import StarOutlined from '@ant-design/icons-svg/es/asn/StarOutlined';
import ToolOutlined from '@ant-design/icons-svg/es/asn/ToolOutlined';
import UndoOutlined from '@ant-design/icons-svg/es/asn/UndoOutlined';

/** Native bars take image files: run `npm run icons` after changing this list. */
export const BAR_ICONS = {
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
  layers: BlockOutlined,
  markup: HighlightOutlined,
  more: MoreOutlined,
  number: NumberOutlined,
  percent: PercentageOutlined,
  plots: GatewayOutlined,
  redo: RedoOutlined,
  remove: DeleteOutlined,
  scouts: CompassOutlined,
  search: SearchOutlined,
  select: CheckSquareOutlined,
  settings: SettingOutlined,
  toolbox: ToolOutlined,
  undo: UndoOutlined,
};

export type BarIconName = keyof typeof BAR_ICONS;
