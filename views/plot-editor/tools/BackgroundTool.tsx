import CameraOutlined from '@ant-design/icons-svg/es/asn/CameraOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import FilePdfOutlined from '@ant-design/icons-svg/es/asn/FilePdfOutlined';
import LockOutlined from '@ant-design/icons-svg/es/asn/LockOutlined';
import PictureOutlined from '@ant-design/icons-svg/es/asn/PictureOutlined';
import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import UnlockOutlined from '@ant-design/icons-svg/es/asn/UnlockOutlined';
import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/forms/Field';
import {IconButton} from '../../../components/IconButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {
  removeBackground,
  updateBackground,
} from '../../../domain/plot/edits/background';
import {addPoints, subtractPoints} from '../../../domain/plot/geometry/point';
import type {Background} from '../../../domain/plot/records';
import {isToScale} from '../../../domain/plot/scale';
import type {EditorProps} from '../Editor';
import {LengthField} from '../inspector/fields';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {PanelChips} from './PanelChips';
import {useBackgroundImport} from './useBackgroundImport';

const OPACITIES = [0.2, 0.4, 0.6, 0.8, 1];
const SOURCES = [
  {source: 'camera', icon: CameraOutlined},
  {source: 'library', icon: PictureOutlined},
  {source: 'file', icon: FilePdfOutlined},
] as const;

export function BackgroundTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const {plot} = editor;
  const {background} = plot;
  const {importBackground, sheets} = useBackgroundImport(editor);
  const [isReplacing, setIsReplacing] = useState(false);
  const sourceActions = SOURCES.map(({source, icon}) => ({
    icon,
    label: formatMessage(toolMessages[source]),
    onPress: () => importBackground(source),
  }));

  useImperativeHandle(editor.toolRef, () => ({
    createDrag: start =>
      background && !background.isLocked
        ? {
            getPreview: ({point}) => ({
              plot: updateBackground(
                plot,
                addPoints(background, subtractPoints(point, start.point)),
              ),
            }),
          }
        : null,
  }));

  return (
    <>
      {background ? (
        <BackgroundFields
          editor={editor}
          background={background}
          onReplace={() => setIsReplacing(true)}
        />
      ) : (
        <>
          <Hint text={formatMessage(toolMessages.backgroundHint)} />
          <PanelChips chips={sourceActions} />
        </>
      )}
      {isReplacing && (
        <ActionSheet
          title={formatMessage(toolMessages.replaceImage)}
          actions={sourceActions}
          onClose={() => setIsReplacing(false)}
        />
      )}
      {sheets}
    </>
  );
}

function BackgroundFields({
  editor,
  background,
  onReplace,
}: EditorProps & {background: Background; onReplace: () => void}) {
  const {formatMessage, formatNumber} = useIntl();
  const {metersPerUnit} = editor.scene;
  const {isLocked} = background;
  const changeBackground = (changes: Partial<Background>) =>
    editor.edit(plot => updateBackground(plot, changes));
  const opacityLabel = formatMessage(toolMessages.opacity);

  function setWidth(meters: number) {
    const width = meters / metersPerUnit;
    changeBackground({
      width,
      height: (background.height * width) / background.width,
    });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.hint}>
          <Hint
            text={formatMessage(
              isLocked
                ? toolMessages.lockedImageHint
                : toolMessages.moveImageHint,
            )}
          />
        </View>
        <IconButton
          icon={isLocked ? LockOutlined : UnlockOutlined}
          color={isLocked ? 'accent' : 'text'}
          label={formatMessage(
            isLocked ? toolMessages.unlockImage : toolMessages.lockImage,
          )}
          onPress={() => changeBackground({isLocked: !isLocked})}
        />
        <IconButton
          icon={SwapOutlined}
          label={formatMessage(toolMessages.replaceImage)}
          isDisabled={isLocked}
          onPress={onReplace}
        />
        <IconButton
          icon={DeleteOutlined}
          color="danger"
          label={formatMessage(toolMessages.removeImage)}
          isDisabled={isLocked}
          onPress={() => editor.edit(removeBackground)}
        />
      </View>
      <Field label={opacityLabel}>
        <SegmentedControl
          label={opacityLabel}
          options={OPACITIES.map(value => ({
            value,
            label: formatNumber(value, {style: 'percent'}),
          }))}
          value={background.opacity}
          onChange={opacity => changeBackground({opacity})}
        />
      </Field>
      {isToScale(editor.plot) ? (
        !isLocked && (
          <LengthField
            label={formatMessage(toolMessages.imageWidth)}
            meters={background.width * metersPerUnit}
            onCommit={setWidth}
          />
        )
      ) : (
        <Button
          variant="primary"
          label={formatMessage(toolMessages.setScale)}
          onPress={() => editor.setToolName('scale')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {flex: 1, paddingVertical: 6},
  header: {flexDirection: 'row', alignItems: 'center', marginVertical: -6},
});
