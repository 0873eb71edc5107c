import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/forms/Field';
import {SelectField} from '../../../components/forms/SelectField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {
  addRunCorner,
  setRunLength,
  setRunProfile,
  setRunShape,
} from '../../../domain/plot/edits/reshapeRun';
import {getCenterline} from '../../../domain/plot/elementGeometry';
import {RUN_SHAPES, type RunElement} from '../../../domain/plot/elements';
import {getRunLengthMeters, getRunLoad} from '../../../domain/plot/loads';
import {formatRunLoad} from '../../../domain/plot/loadText';
import {isRigging, RUN_PROFILES} from '../../../domain/plot/runProfiles';
import {isToScale} from '../../../domain/plot/scale';
import {formatLength, METERS_PER_FOOT} from '../../../domain/units/length';
import {formatWeight, WEIGHT_UNITS} from '../../../domain/units/weight';
import {commonMessages} from '../../../helpers/messages';
import type {EditorProps} from '../Editor';
import {Hint} from '../tools/Hint';
import {CommitField, LengthField, NumberField} from './fields';
import {createOptions, inspectorMessages, PROFILE_OPTIONS} from './messages';
import {PositionFields} from './PositionFields';

const SELF_WEIGHT_UNITS = {
  meters: {unit: 'kg/m', unitValue: 1},
  feet: {
    unit: 'lb/ft',
    unitValue: WEIGHT_UNITS.feet.kilograms / METERS_PER_FOOT,
  },
};

interface RunProps extends EditorProps {
  run: RunElement;
}

function RiggingFields({editor, run}: RunProps) {
  const {formatMessage} = useIntl();
  const {lengthUnit} = editor.context;
  const load = getRunLoad(editor.plot, run, editor.context);
  const setTrim = (trimMeters?: number) =>
    editor.edit(plot => updateElements(plot, [run], {trimMeters}));
  const setSelfWeight = (kgPerMeter?: number) =>
    editor.edit(plot => updateElements(plot, [run], {kgPerMeter}));
  return (
    <>
      <FieldRow>
        <LengthField
          label={formatMessage(inspectorMessages.trim)}
          placeholder={formatMessage(inspectorMessages.notSet)}
          minMeters={0}
          meters={run.trimMeters}
          onCommit={setTrim}
          onClear={setTrim}
        />
        <NumberField
          {...SELF_WEIGHT_UNITS[lengthUnit]}
          label={formatMessage(inspectorMessages.selfWeight)}
          hint={
            run.kgPerMeter === undefined
              ? formatMessage(inspectorMessages.typical)
              : undefined
          }
          min={0}
          max={500}
          value={run.kgPerMeter ?? RUN_PROFILES[run.profileId].kgPerMeter}
          onCommit={setSelfWeight}
          onClear={setSelfWeight}
        />
      </FieldRow>
      {isToScale(editor.plot) && (
        <Banner
          tone="data"
          title={formatMessage(inspectorMessages.runLoadTitle, {
            total: formatRunLoad(load, lengthUnit),
          })}
          message={formatMessage(inspectorMessages.runLoad, {
            structure: formatWeight(load.structureKg, lengthUnit),
            attached: formatWeight(load.attachedKg, lengthUnit),
            count: load.attachedCount - load.unknownCount,
            unknownCount: load.unknownCount,
          })}
        />
      )}
    </>
  );
}

export function RunFields({editor, run}: RunProps) {
  const {formatMessage} = useIntl();
  const {arc} = getCenterline(run);

  return (
    <>
      <FieldRow>
        <CommitField
          label={formatMessage(commonMessages.name)}
          value={run.text}
          onCommit={text =>
            editor.edit(plot => updateElements(plot, [run], {text}))
          }
        />
        <LengthField
          label={formatMessage(inspectorMessages.length)}
          meters={getRunLengthMeters(editor.plot, run)}
          onCommit={meters =>
            editor.edit(plot => setRunLength(plot, run, meters))
          }
        />
      </FieldRow>
      <SelectField
        label={formatMessage(inspectorMessages.type)}
        options={PROFILE_OPTIONS}
        value={run.profileId}
        onChange={profileId =>
          editor.edit(plot => setRunProfile(plot, run, profileId))
        }
      />
      <SegmentedControl
        label={formatMessage(inspectorMessages.shape)}
        options={createOptions(RUN_SHAPES)}
        value={run.runShape}
        onChange={runShape =>
          editor.edit(plot => setRunShape(plot, run, runShape))
        }
      />
      {arc && (
        <Hint
          text={formatMessage(inspectorMessages.arc, {
            diameter: formatLength(
              2 * arc.radius * editor.scene.metersPerUnit,
              editor.context.lengthUnit,
            ),
            angle: Math.round(Math.abs(arc.sweepDeg)),
          })}
        />
      )}
      {run.runShape === 'bent' && (
        <Button
          label={formatMessage(inspectorMessages.addCorner)}
          onPress={() => editor.edit(plot => addRunCorner(plot, run))}
        />
      )}
      <PositionFields editor={editor} element={run} />
      {isRigging(run) && <RiggingFields editor={editor} run={run} />}
    </>
  );
}
