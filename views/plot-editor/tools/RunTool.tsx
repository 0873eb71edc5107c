import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SelectField} from '../../../components/forms/SelectField';
import {TextField} from '../../../components/forms/TextField';
import {
  getLengthError,
  LENGTH_INPUT_PROPS,
} from '../../../components/plot/lengthRule';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {createRunAt, drawRun} from '../../../domain/plot/edits/drawRun';
import {getElementBounds} from '../../../domain/plot/elementGeometry';
import {isRun, RUN_SHAPES, type RunShape} from '../../../domain/plot/elements';
import {getSize} from '../../../domain/plot/geometry/bounds';
import type {Plot} from '../../../domain/plot/records';
import {isRigging, type RunProfileId} from '../../../domain/plot/runProfiles';
import {createId} from '../../../domain/records/StoredRecord';
import {formatLength, parseLength} from '../../../domain/units/length';
import {spacing} from '../../../helpers/tokens';
import type {EditorProps} from '../Editor';
import {
  createOptions,
  inspectorMessages,
  PROFILE_OPTIONS,
} from '../inspector/messages';
import {SelectionActions} from '../inspector/SelectionActions';
import {Hint} from './Hint';
import {toolMessages} from './messages';

function getLastProfileId({elements}: Plot): RunProfileId {
  const riggingRuns = elements.filter(isRun).filter(isRigging);
  return riggingRuns.pop()?.profileId ?? 'box30';
}

export function RunTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const unit = editor.context.lengthUnit;
  const [profileId, setProfileId] = useState(() =>
    getLastProfileId(editor.plot),
  );
  const [runShape, setRunShape] = useState<RunShape>('straight');
  const [lengthText, setLengthText] = useState('');
  const lengthError = getLengthError(lengthText, {unit, isOptional: true});
  const lengthMeters = lengthError ? null : parseLength(lengthText, unit);
  const createStyle = () => ({
    id: createId(),
    profileId,
    runShape,
    lengthMeters,
    layerId: editor.activeLayerId,
  });

  useImperativeHandle(editor.toolRef, () => ({
    onTap(touch) {
      if (lengthMeters === null) {
        return;
      }
      const {scene, camera} = editor;
      const run = createRunAt(scene, {...createStyle(), lengthMeters}, touch);
      const bounds = getElementBounds(run, scene.metersPerUnit);
      editor.add([run]);
      if (getSize(bounds).width > getSize(camera.visibleArea).width) {
        camera.fitBounds(bounds);
      }
    },
    createDrag(startTouch) {
      const style = createStyle();
      return {
        getPreview: touch => drawRun(editor.scene, style, [startTouch, touch]),
        onFinish({plot}) {
          // The select tool shows the handle that sets the depth of the curve.
          if (plot && runShape === 'curved') {
            editor.setToolName('select');
          }
        },
      };
    },
  }));

  return (
    <>
      <SelectionActions editor={editor} />
      <Hint
        text={
          lengthMeters === null
            ? formatMessage(toolMessages[`${runShape}Hint`])
            : formatMessage(toolMessages.typedLengthHint, {
                length: formatLength(lengthMeters, unit),
              })
        }
      />
      <View style={styles.fields}>
        <View style={styles.profile}>
          <SelectField
            label={formatMessage(inspectorMessages.type)}
            options={PROFILE_OPTIONS}
            value={profileId}
            onChange={setProfileId}
          />
        </View>
        <View style={styles.length}>
          <TextField
            {...LENGTH_INPUT_PROPS}
            label={formatMessage(inspectorMessages.length)}
            placeholder={formatMessage(toolMessages.anyLength)}
            value={lengthText}
            error={lengthError}
            onChangeText={setLengthText}
          />
        </View>
      </View>
      <SegmentedControl
        label={formatMessage(inspectorMessages.shape)}
        options={createOptions(RUN_SHAPES)}
        value={runShape}
        onChange={setRunShape}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: spacing.sm},
  profile: {flex: 5},
  length: {flex: 3},
});
