import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {PickerField, SelectField} from '../../../components/forms/SelectField';
import {LENGTH_INPUT_PROPS} from '../../../components/plot/lengthRule';
import {getNextFixtureNumber} from '../../../domain/patch/numbering';
import {isCrossStageRun} from '../../../domain/plot/edits/fillRun';
import {hangFixtures} from '../../../domain/plot/edits/hangFixtures';
import type {RunElement} from '../../../domain/plot/elements';
import {
  getSymbolName,
  isConventional,
} from '../../../domain/plot/symbolProperties';
import {useAppSelector} from '../../../store/hooks';
import {selectPatch} from '../../../store/patch/selectors';
import type {EditorProps, EditorSheetProps} from '../Editor';
import {inspectorMessages} from '../inspector/messages';
import {PaletteSheet} from '../palette/PaletteSheet';
import {useUnplacedEntries} from '../palette/useUnplacedEntries';
import {toolMessages} from '../tools/messages';
import {
  applyEntries,
  createFillSchema,
  createInitialValues,
  groupEntries,
  listOffsets,
  type EntryGroup,
  type FillValues,
} from './fillRunForm';
import {sheetMessages} from './messages';

const FACINGS = [
  {value: 180, message: sheetMessages.upstage},
  {value: 0, message: sheetMessages.downstage},
  {value: 270, message: sheetMessages.stageLeft},
  {value: 90, message: sheetMessages.stageRight},
];

/** Chooses between new symbols and a group of patched fixtures from the tray. */
function SourceFields({
  editor,
  run,
  groups,
}: EditorProps & {run: RunElement; groups: EntryGroup[]}) {
  const {formatMessage} = useIntl();
  const {values, setValues} = useFormikContext<FillValues>();
  const [isChoosing, setIsChoosing] = useState(false);
  const {symbolId, fixture} = values.template;
  const isNew = values.entries.length === 0;

  return (
    <>
      {groups.length > 0 && (
        <SelectField
          label={formatMessage(sheetMessages.fixtures)}
          options={[
            {value: -1, label: formatMessage(sheetMessages.newSymbols)},
            ...groups.map(([name, {length: count}], value) => ({
              value,
              label: formatMessage(sheetMessages.patchGroup, {name, count}),
            })),
          ]}
          value={groups.findIndex(
            ([, [first]]) => first.id === values.entries[0]?.id,
          )}
          onChange={index =>
            setValues(applyEntries(values, groups[index]?.[1] ?? [], run))
          }
        />
      )}
      {(isNew || values.entries.some(isConventional)) && (
        <FieldRow>
          <PickerField
            label={formatMessage(toolMessages.symbol)}
            text={
              editor.context.fixtureTypes[fixture?.fixtureTypeId ?? '']?.name ??
              getSymbolName(symbolId, editor.context)
            }
            onPress={() => setIsChoosing(true)}
          />
          {isNew && (
            <FormTextField
              name="firstChannel"
              label={formatMessage(sheetMessages.firstChannel)}
              placeholder={formatMessage(sheetMessages.noNumbers)}
              inputMode="numeric"
              selectTextOnFocus
            />
          )}
        </FieldRow>
      )}
      {isChoosing && (
        <PaletteSheet
          editor={editor}
          onPick={template => setValues({...values, template})}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function FillRunSheet({
  editor,
  run,
  onClose,
}: EditorSheetProps & {run: RunElement}) {
  const {formatMessage} = useIntl();
  const {scene, plot} = editor;
  const patch = useAppSelector(state =>
    selectPatch(state, plot.showId ?? undefined),
  );
  const groups = groupEntries(scene, useUnplacedEntries(plot));
  const isCrossStage = isCrossStageRun(run);
  const directions = isCrossStage
    ? [sheetMessages.stageLeft, sheetMessages.stageRight]
    : [sheetMessages.downstage, sheetMessages.upstage];

  function placeFixtures(values: FillValues) {
    const result = hangFixtures(scene, {
      ...values,
      run,
      positionName: values.positionName.trim(),
      firstChannel: values.firstChannel.trim(),
      offsets: listOffsets(scene, run, values)!,
      layerId: editor.activeLayerId,
    });
    onClose();
    editor.commit(() => ({
      plots: [result.plot],
      patchEntries: result.patchEntries,
    }));
    editor.select(result.addedIds);
  }

  return (
    <FormSheet<FillValues>
      title={formatMessage(inspectorMessages.addFixtures)}
      submitLabel={formatMessage(sheetMessages.place)}
      initialValues={createInitialValues(scene, run, {
        groups,
        nextPatchNumber: getNextFixtureNumber(patch.fixtures),
      })}
      schema={createFillSchema(scene, run)}
      onSubmit={placeFixtures}
      onClose={onClose}>
      <SourceFields editor={editor} run={run} groups={groups} />
      <FieldRow>
        <FormTextField
          name="count"
          label={formatMessage(sheetMessages.count)}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          name="spacing"
          label={formatMessage(sheetMessages.spacing)}
          placeholder={formatMessage(sheetMessages.even)}
          {...LENGTH_INPUT_PROPS}
        />
      </FieldRow>
      <FieldRow>
        <FormTextField
          name="positionName"
          label={formatMessage(sheetMessages.position)}
          placeholder={formatMessage(sheetMessages.positionExample)}
          selectTextOnFocus
        />
        <FormSelectField
          name="rotationDeg"
          label={formatMessage(sheetMessages.facing)}
          options={FACINGS.map(({value, message}) => ({
            value,
            label: formatMessage(message),
          }))}
        />
      </FieldRow>
      <FormSegmentedField
        name="isReversed"
        label={formatMessage(sheetMessages.numberFrom)}
        hint={
          isCrossStage ? formatMessage(sheetMessages.stageLeftHint) : undefined
        }
        options={directions.map((message, index) => ({
          value: index > 0,
          label: formatMessage(message),
        }))}
      />
    </FormSheet>
  );
}
