import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/forms/TextField';
import {
  getLengthError,
  LENGTH_INPUT_PROPS,
} from '../../../components/plot/lengthRule';
import {createPointSnap} from '../../../domain/plot/edits/dragElements';
import {setScale} from '../../../domain/plot/edits/setScale';
import {
  addPoints,
  getDistance,
  ORIGIN,
  subtractPoints,
  type Point,
} from '../../../domain/plot/geometry/point';
import {findRunEnd} from '../../../domain/plot/snapping';
import {formatLength, parseLength} from '../../../domain/units/length';
import {useServices} from '../../../services/useServices';
import type {EditorProps} from '../Editor';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {HANDLE_HIT_RADIUS} from './selectionDrags';
import {useToolPreview} from './useToolPreview';

type Line = [Point, Point];

export function ScaleTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const {haptics} = useServices();
  const {plot, scene, camera} = editor;
  const unit = editor.context.lengthUnit;
  const [referenceLine, setReferenceLine] = useState<Line>();
  const [lengthText, setLengthText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const lengthError = getLengthError(lengthText, {unit});
  const formatLine = (line: Line) =>
    formatLength(getDistance(...line) * scene.metersPerUnit, unit);

  useToolPreview(editor, {referenceLine});
  useImperativeHandle(editor.toolRef, () => ({
    createDrag(startTouch) {
      const startPoint = startTouch.point;
      const draggedEnd = referenceLine?.find(
        end =>
          getDistance(end, startPoint) <=
          HANDLE_HIT_RADIUS / camera.viewport.zoom,
      );
      const fixedEnd =
        (draggedEnd && referenceLine?.find(end => end !== draggedEnd)) ??
        findRunEnd(scene, startTouch) ??
        startPoint;
      const handleOffset = draggedEnd
        ? subtractPoints(draggedEnd, startPoint)
        : ORIGIN;
      return {
        getPreview({point, tolerance}) {
          const freeEnd = addPoints(point, handleOffset);
          const runEnd = findRunEnd(scene, {point: freeEnd, tolerance});
          const line: Line = [fixedEnd, runEnd ?? freeEnd];
          return getDistance(...line) > tolerance
            ? {
                referenceLine: line,
                readout: formatLine(line),
                snap: runEnd && createPointSnap(runEnd),
              }
            : {referenceLine};
        },
        onFinish: preview => setReferenceLine(preview.referenceLine),
      };
    },
  }));

  function submitLength() {
    const lengthMeters = parseLength(lengthText, unit);
    setHasSubmitted(true);
    if (referenceLine && lengthMeters && !lengthError) {
      editor.edit(latestPlot =>
        setScale(latestPlot, {
          lengthUnits: getDistance(...referenceLine),
          lengthMeters,
        }),
      );
      haptics.play('success');
      editor.setToolName('select');
    }
  }

  if (!referenceLine) {
    return (
      <Hint
        text={formatMessage(
          plot.hasRealUnits ? toolMessages.measureHint : toolMessages.scaleHint,
        )}
      />
    );
  }
  return (
    <>
      <Hint
        text={formatMessage(toolMessages.lineLength, {
          length: formatLine(referenceLine),
        })}
      />
      {!plot.hasRealUnits && (
        <>
          <TextField
            {...LENGTH_INPUT_PROPS}
            label={formatMessage(toolMessages.realLength)}
            placeholder={formatLine(referenceLine)}
            value={lengthText}
            error={hasSubmitted ? lengthError : undefined}
            onChangeText={setLengthText}
            onSubmitEditing={submitLength}
          />
          <Button
            variant="primary"
            label={formatMessage(toolMessages.setScale)}
            onPress={submitLength}
          />
        </>
      )}
    </>
  );
}
