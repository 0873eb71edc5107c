import {useIntl} from 'react-intl';
import {FieldRow} from '../../../components/forms/Field';
import {MAX_LENGTH_METERS} from '../../../components/plot/lengthRule';
import {getPivot} from '../../../domain/plot/edits/alignElements';
import {moveElements} from '../../../domain/plot/edits/transformElements';
import type {PlotElement} from '../../../domain/plot/elements';
import type {Point} from '../../../domain/plot/geometry/point';
import type {EditorProps} from '../Editor';
import {LengthField} from './fields';
import {inspectorMessages} from './messages';

/** The position of a symbol, or of the middle of a run. Upstage is up the page, where y decreases. */
export function PositionFields({
  editor,
  element,
}: EditorProps & {element: PlotElement}) {
  const {formatMessage} = useIntl();
  const {metersPerUnit} = editor.scene;
  const {x, y} = getPivot([element]);
  const moveElement = (offset: Point) =>
    editor.edit(plot => moveElements(plot, [element.id], offset));
  return (
    <FieldRow>
      <LengthField
        label={formatMessage(inspectorMessages.x)}
        minMeters={-MAX_LENGTH_METERS}
        meters={x * metersPerUnit}
        onCommit={meters => moveElement({x: meters / metersPerUnit - x, y: 0})}
      />
      <LengthField
        label={formatMessage(inspectorMessages.y)}
        minMeters={-MAX_LENGTH_METERS}
        meters={-y * metersPerUnit}
        onCommit={meters => moveElement({x: 0, y: -meters / metersPerUnit - y})}
      />
    </FieldRow>
  );
}
