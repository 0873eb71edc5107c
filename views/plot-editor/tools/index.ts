import BulbOutlined from '@ant-design/icons-svg/es/asn/BulbOutlined';
import ColumnWidthOutlined from '@ant-design/icons-svg/es/asn/ColumnWidthOutlined';
import FontSizeOutlined from '@ant-design/icons-svg/es/asn/FontSizeOutlined';
import NodeIndexOutlined from '@ant-design/icons-svg/es/asn/NodeIndexOutlined';
import PictureOutlined from '@ant-design/icons-svg/es/asn/PictureOutlined';
import SelectOutlined from '@ant-design/icons-svg/es/asn/SelectOutlined';
import type {ComponentType} from 'react';
import type {IconDefinition} from '../../../components/icons/iconShape';
import type {EditorProps, ToolName} from '../Editor';
import {BackgroundTool} from './BackgroundTool';
import {CableTool} from './CableTool';
import {LabelTool} from './LabelTool';
import {RunTool} from './RunTool';
import {ScaleTool} from './ScaleTool';
import {SelectTool} from './SelectTool';
import {SymbolTool} from './SymbolTool';
import {TRUSS_ICON} from './trussIcon';

/** A tool renders its own panel, and takes canvas touches through editor.toolRef. */
export const TOOLS: Record<
  ToolName,
  {icon: IconDefinition; Tool: ComponentType<EditorProps>}
> = {
  select: {icon: SelectOutlined, Tool: SelectTool},
  symbol: {icon: BulbOutlined, Tool: SymbolTool},
  label: {icon: FontSizeOutlined, Tool: LabelTool},
  cable: {icon: NodeIndexOutlined, Tool: CableTool},
  run: {icon: TRUSS_ICON, Tool: RunTool},
  scale: {icon: ColumnWidthOutlined, Tool: ScaleTool},
  background: {icon: PictureOutlined, Tool: BackgroundTool},
};
