import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {FieldRow} from '../../../components/forms/Field';
import {SelectField} from '../../../components/forms/SelectField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {CABLE_DEFINITIONS, CABLE_TYPES} from '../../../domain/plot/cableTypes';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {CABLE_ROUTES, type CableElement} from '../../../domain/plot/elements';
import {getCableLengthMeters} from '../../../domain/plot/loads';
import {isToScale} from '../../../domain/plot/scale';
import {formatLength} from '../../../domain/units/length';
import type {EditorProps} from '../Editor';
import {CommitField, LengthField} from './fields';
import {createOptions, inspectorMessages} from './messages';

export function CableFields({
  editor,
  cable,
}: EditorProps & {cable: CableElement}) {
  const {formatMessage} = useIntl();
  const {
    name,
    signal,
    maxLengthMeters = Infinity,
  } = CABLE_DEFINITIONS[cable.cableType];
  const applyChanges = (changes: Partial<CableElement>) =>
    editor.edit(plot => updateElements(plot, [cable], changes));
  const setVerticalRuns = (verticalMeters?: number) =>
    applyChanges({verticalMeters});
  // Its ends are in ports of one signal.
  const typeOptions = CABLE_TYPES.filter(
    type => CABLE_DEFINITIONS[type].signal === signal,
  ).map(value => ({value, label: CABLE_DEFINITIONS[value].name}));
  return (
    <>
      <CommitField
        label={formatMessage(inspectorMessages.label)}
        value={cable.text}
        onCommit={text => applyChanges({text})}
      />
      <FieldRow>
        <SelectField
          label={formatMessage(inspectorMessages.type)}
          options={typeOptions}
          value={cable.cableType}
          onChange={cableType => applyChanges({cableType})}
        />
        <LengthField
          label={formatMessage(inspectorMessages.vertical)}
          placeholder={formatMessage(inspectorMessages.notSet)}
          minMeters={0}
          meters={cable.verticalMeters}
          onCommit={setVerticalRuns}
          onClear={setVerticalRuns}
        />
      </FieldRow>
      <SegmentedControl
        label={formatMessage(inspectorMessages.route)}
        options={createOptions(CABLE_ROUTES)}
        value={cable.route}
        onChange={route => applyChanges({route, bendOffset: undefined})}
      />
      {isToScale(editor.plot) &&
        getCableLengthMeters(editor.plot, cable) > maxLengthMeters && (
          <Banner
            tone="warning"
            message={formatMessage(inspectorMessages.cableTooLong, {
              name,
              limit: formatLength(maxLengthMeters, editor.context.lengthUnit),
            })}
          />
        )}
    </>
  );
}
