import AppstoreOutlined from '@ant-design/icons-svg/es/asn/AppstoreOutlined';
import RotateRightOutlined from '@ant-design/icons-svg/es/asn/RotateRightOutlined';
import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {createSymbol} from '../../../domain/plot/elements';
import {normalizeAngle, ORIGIN} from '../../../domain/plot/geometry/point';
import {createEntryTemplate} from '../../../domain/plot/patchLinks';
import {snapToRun} from '../../../domain/plot/snapping';
import type {SymbolTemplate} from '../../../domain/plot/symbols/SymbolTemplate';
import {spacing} from '../../../helpers/tokens';
import {useServices} from '../../../services/useServices';
import {getElementTitle} from '../describeElement';
import type {EditorProps} from '../Editor';
import {PaletteSheet} from '../palette/PaletteSheet';
import {SymbolThumbnail} from '../palette/SymbolThumbnail';
import {useUnplacedEntries} from '../palette/useUnplacedEntries';
import {toolMessages} from './messages';
import {createSelectionDrag} from './selectionDrags';

const TURN_STEP_DEG = 45;

export function SymbolTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const unplacedEntries = useUnplacedEntries(editor.plot);
  const [chosenTemplate, setTemplate] = useState<SymbolTemplate>();
  // Redo can put the chosen patch entry back on the plot.
  const isAlreadyPlaced =
    chosenTemplate?.patchEntryId &&
    !unplacedEntries.some(({id}) => id === chosenTemplate.patchEntryId);
  const template = isAlreadyPlaced ? undefined : chosenTemplate;
  const [rotationDeg, setRotationDeg] = useState(0);
  const [isChoosing, setIsChoosing] = useState(true);

  /** A patched fixture is placed once, and the next in the tray takes over. */
  function advanceTray(placedEntryId: string) {
    const index = unplacedEntries.findIndex(({id}) => id === placedEntryId);
    const nextEntry =
      unplacedEntries[index + 1] ??
      unplacedEntries.find(({id}) => id !== placedEntryId);
    setTemplate(nextEntry && createEntryTemplate(nextEntry, editor.context));
  }

  useImperativeHandle(editor.toolRef, () => ({
    onTap({point, tolerance}) {
      if (!template) {
        return;
      }
      const symbol = snapToRun(
        editor.scene,
        createSymbol({...template, ...point, rotationDeg}),
        tolerance,
      );
      editor.add([symbol]);
      if (symbol.attachedRunId) {
        haptics.play('tick');
      }
      if (template.patchEntryId) {
        advanceTray(template.patchEntryId);
      }
    },
    createDrag: touch => createSelectionDrag(editor, touch),
  }));

  return (
    <>
      {template ? (
        <View style={styles.row}>
          <Row
            leading={
              <SymbolThumbnail
                symbolId={template.symbolId}
                rotationDeg={rotationDeg}
                size={44}
              />
            }
            title={getElementTitle(
              editor.scene,
              createSymbol({...template, ...ORIGIN}),
            )}
            subtitle={formatMessage(toolMessages.symbolHint)}
            accessory={
              <>
                <IconButton
                  icon={RotateRightOutlined}
                  label={formatMessage(toolMessages.turnSymbol)}
                  onPress={() =>
                    setRotationDeg(normalizeAngle(rotationDeg + TURN_STEP_DEG))
                  }
                />
                <IconButton
                  icon={AppstoreOutlined}
                  color="accent"
                  label={formatMessage(toolMessages.changeSymbol)}
                  onPress={() => setIsChoosing(true)}
                />
              </>
            }
            onPress={() => setIsChoosing(true)}
          />
        </View>
      ) : (
        <Button
          label={formatMessage(toolMessages.chooseSymbol)}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <PaletteSheet
          editor={editor}
          unplacedEntries={unplacedEntries}
          onPick={setTemplate}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {marginHorizontal: -spacing.lg, marginVertical: -spacing.md},
});
