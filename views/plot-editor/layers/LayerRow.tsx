import ArrowDownOutlined from '@ant-design/icons-svg/es/asn/ArrowDownOutlined';
import ArrowUpOutlined from '@ant-design/icons-svg/es/asn/ArrowUpOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import EyeInvisibleOutlined from '@ant-design/icons-svg/es/asn/EyeInvisibleOutlined';
import EyeOutlined from '@ant-design/icons-svg/es/asn/EyeOutlined';
import HighlightOutlined from '@ant-design/icons-svg/es/asn/HighlightOutlined';
import LockFilled from '@ant-design/icons-svg/es/asn/LockFilled';
import SelectOutlined from '@ant-design/icons-svg/es/asn/SelectOutlined';
import UnlockOutlined from '@ant-design/icons-svg/es/asn/UnlockOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {NameSheet} from '../../../components/forms/NameSheet';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {
  moveLayer,
  moveToLayer,
  removeLayer,
  updateLayer,
} from '../../../domain/plot/edits/layers';
import type {Layer} from '../../../domain/plot/records';
import {commonMessages} from '../../../helpers/messages';
import type {EditorProps, EditorSheetProps} from '../Editor';
import {layerMessages} from './messages';

function LayerActions({
  editor,
  layer,
  onRename,
  onClose,
}: EditorSheetProps & {layer: Layer; onRename: () => void}) {
  const {formatMessage} = useIntl();
  const {layers} = editor.plot;
  const isActive = layer.id === editor.activeLayerId;
  const actions = [
    {
      label: formatMessage(
        isActive ? layerMessages.deactivate : layerMessages.activate,
      ),
      description: isActive
        ? undefined
        : formatMessage(layerMessages.activateDescription),
      icon: HighlightOutlined,
      onPress: () => editor.setActiveLayerId(isActive ? undefined : layer.id),
    },
    editor.selection.length > 0 && {
      label: formatMessage(layerMessages.moveSelection),
      icon: SelectOutlined,
      onPress: () =>
        editor.edit(plot => moveToLayer(plot, editor.selectedIds, layer.id)),
    },
    {
      label: formatMessage(commonMessages.rename),
      icon: EditOutlined,
      onPress: onRename,
    },
    layer !== layers[layers.length - 1] && {
      label: formatMessage(layerMessages.bringForward),
      icon: ArrowUpOutlined,
      onPress: () => editor.edit(plot => moveLayer(plot, layer.id, 1)),
    },
    layer !== layers[0] && {
      label: formatMessage(layerMessages.sendBack),
      icon: ArrowDownOutlined,
      onPress: () => editor.edit(plot => moveLayer(plot, layer.id, -1)),
    },
    layers.length > 1 && {
      label: formatMessage(layerMessages.remove),
      description: formatMessage(layerMessages.removeDescription),
      icon: DeleteOutlined,
      isDestructive: true,
      onPress: () => editor.edit(plot => removeLayer(plot, layer.id)),
    },
  ];
  return (
    <ActionSheet
      title={layer.name}
      actions={actions.filter(action => action !== false)}
      onClose={onClose}
    />
  );
}

export function LayerRow({
  editor,
  layer,
  elementCount,
}: EditorProps & {layer: Layer; elementCount: number}) {
  const {formatMessage, formatNumber} = useIntl();
  const [sheet, setSheet] = useState<'actions' | 'rename' | null>(null);
  const closeSheet = () => setSheet(null);
  const applyChanges = (changes: Partial<Layer>) =>
    editor.edit(plot => updateLayer(plot, layer.id, changes));
  const {name, isHidden, isLocked} = layer;
  const isActive = layer.id === editor.activeLayerId;
  const inactiveColor = isHidden ? 'textMuted' : 'text';
  return (
    <>
      <Row
        title={name}
        titleColor={isActive ? 'accent' : inactiveColor}
        subtitle={isActive ? formatMessage(layerMessages.active) : undefined}
        value={formatNumber(elementCount)}
        onPress={() => setSheet('actions')}
        accessory={
          <>
            <IconButton
              icon={isHidden ? EyeInvisibleOutlined : EyeOutlined}
              color={inactiveColor}
              label={formatMessage(
                isHidden ? layerMessages.show : layerMessages.hide,
                {name},
              )}
              onPress={() => applyChanges({isHidden: !isHidden})}
            />
            <IconButton
              icon={isLocked ? LockFilled : UnlockOutlined}
              color={isLocked ? 'text' : 'textMuted'}
              label={formatMessage(
                isLocked ? layerMessages.unlock : layerMessages.lock,
                {name},
              )}
              onPress={() => applyChanges({isLocked: !isLocked})}
            />
          </>
        }
      />
      {sheet === 'actions' && (
        <LayerActions
          editor={editor}
          layer={layer}
          onRename={() => setSheet('rename')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'rename' && (
        <NameSheet
          title={formatMessage(commonMessages.rename)}
          initialName={name}
          onSubmit={newName => applyChanges({name: newName})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
