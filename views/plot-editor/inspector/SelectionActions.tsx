import ApiOutlined from '@ant-design/icons-svg/es/asn/ApiOutlined';
import ControlOutlined from '@ant-design/icons-svg/es/asn/ControlOutlined';
import DisconnectOutlined from '@ant-design/icons-svg/es/asn/DisconnectOutlined';
import GroupOutlined from '@ant-design/icons-svg/es/asn/GroupOutlined';
import IdcardOutlined from '@ant-design/icons-svg/es/asn/IdcardOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {cycleDoorSwing, isDoor} from '../../../domain/plot/edits/doorSwing';
import {replaceElements} from '../../../domain/plot/edits/replaceElements';
import {isRun, isSymbol} from '../../../domain/plot/elements';
import {unlinkSymbol} from '../../../domain/plot/patchLinks';
import {listWithAttachments} from '../../../domain/plot/plotIndex';
import {isRigging} from '../../../domain/plot/runProfiles';
import {getSymbolProperties} from '../../../domain/plot/symbolProperties';
import {getSymbolDefinition} from '../../../domain/plot/symbols/catalog';
import {useNavigation} from '../../../helpers/navigation';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import type {EditorProps} from '../Editor';
import {FillRunSheet} from '../sheets/FillRunSheet';
import {PatchSheet} from '../sheets/PatchSheet';
import {toolMessages} from '../tools/messages';
import {PanelChips, type PanelChip} from '../tools/PanelChips';
import {inspectorMessages} from './messages';

export interface SelectionProps extends EditorProps {
  /** Absent where the selection cannot be extended, or is being extended. */
  onSelectSeveral?: () => void;
}

/** The routes from the selection to the patch and the console, and from a run to its fixtures. */
export function SelectionActions({editor, onSelectSeveral}: SelectionProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guard = useEntitlementGuard();
  const [sheet, setSheet] = useState<'fill' | 'patch' | null>(null);
  const closeSheet = () => setSheet(null);
  const {plot, context, selection, selectedIds} = editor;
  const singleSelection = selection.length === 1 ? selection : [];
  const symbol = singleSelection.find(isSymbol);
  const run = singleSelection.find(isRun);
  const patchEntryId = symbol && getSymbolProperties(symbol, context).entry?.id;
  const unpatchedSymbols = listWithAttachments(plot, selectedIds)
    .filter(isSymbol)
    .filter(
      other =>
        getSymbolDefinition(other.symbolId).isFixture &&
        !getSymbolProperties(other, context).entry,
    );

  const chips: PanelChip[] = [];
  if (run && isRigging(run)) {
    chips.push({
      label: formatMessage(inspectorMessages.addFixtures),
      icon: PlusOutlined,
      onPress: guard(() => setSheet('fill')),
    });
  }
  if (unpatchedSymbols.length > 0) {
    chips.push({
      label: formatMessage(inspectorMessages.patch, {
        count: unpatchedSymbols.length,
      }),
      icon: ApiOutlined,
      onPress: guard(() => setSheet('patch')),
    });
  }
  if (patchEntryId) {
    chips.push(
      {
        label: formatMessage(inspectorMessages.addressCard),
        icon: IdcardOutlined,
        onPress: () => openScreen('FixtureCard', {patchEntryId}),
      },
      {
        label: formatMessage(inspectorMessages.console),
        icon: ControlOutlined,
        onPress: () => openScreen('Console', {patchEntryId}),
      },
      {
        label: formatMessage(inspectorMessages.unlink),
        icon: DisconnectOutlined,
        onPress: () =>
          editor.edit(latestPlot =>
            replaceElements(latestPlot, [unlinkSymbol(symbol, context)]),
          ),
      },
    );
  }
  if (symbol && isDoor(symbol)) {
    chips.push({
      label: formatMessage(inspectorMessages.changeSwing),
      icon: SwapOutlined,
      onPress: () =>
        editor.edit(latestPlot =>
          replaceElements(latestPlot, [cycleDoorSwing(symbol)]),
        ),
    });
  }
  if (onSelectSeveral) {
    chips.push({
      label: formatMessage(toolMessages.selectSeveral),
      icon: GroupOutlined,
      onPress: onSelectSeveral,
    });
  }

  return (
    <>
      {chips.length > 0 && <PanelChips chips={chips} />}
      {sheet === 'fill' && run && (
        <FillRunSheet editor={editor} run={run} onClose={closeSheet} />
      )}
      {sheet === 'patch' && unpatchedSymbols.length > 0 && (
        <PatchSheet
          editor={editor}
          symbols={unpatchedSymbols}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
