import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {
  CABLE_DEFINITIONS,
  CABLE_TYPES,
  type CableType,
} from '../../../domain/plot/cableTypes';
import {addElements} from '../../../domain/plot/edits/addElements';
import {createPointSnap} from '../../../domain/plot/edits/dragElements';
import {createCable} from '../../../domain/plot/elements';
import {getDistance} from '../../../domain/plot/geometry/point';
import {formatElementLength} from '../../../domain/plot/handles';
import type {Touch} from '../../../domain/plot/hitTest';
import type {PlotKind} from '../../../domain/plot/records';
import {snapCableEnds} from '../../../domain/plot/snapping';
import {createId} from '../../../domain/records/StoredRecord';
import type {Drag, Editor, EditorProps} from '../Editor';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {PanelChips} from './PanelChips';
import {useToolPreview} from './useToolPreview';

const DEFAULT_CABLE_TYPES: Record<PlotKind, CableType> = {
  lighting: 'dmx',
  network: 'ethernet',
  power: 'power',
};

function createCableDrag(
  {scene, plot, activeLayerId}: Editor,
  cableType: CableType,
  startTouch: Touch,
): Drag {
  const {signal} = CABLE_DEFINITIONS[cableType];
  const id = createId();
  return {
    getPreview(touch) {
      const [start, end] = snapCableEnds(scene, [startTouch, touch], signal);
      if (!end.port && getDistance(start, end) <= touch.tolerance) {
        return {};
      }
      const cable = createCable({
        id,
        cableType,
        route: plot.kind === 'network' ? 'elbow' : 'curved',
        points: [start, end],
      });
      return {
        plot: addElements(plot, [cable], activeLayerId),
        snap: end.port && createPointSnap(end),
        readout: formatElementLength(scene, cable),
      };
    },
  };
}

export function CableTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const [cableType, setCableType] = useState(
    DEFAULT_CABLE_TYPES[editor.plot.kind],
  );

  useToolPreview(editor, {portSignal: CABLE_DEFINITIONS[cableType].signal});
  useImperativeHandle(editor.toolRef, () => ({
    createDrag: touch => createCableDrag(editor, cableType, touch),
  }));

  return (
    <>
      <Hint text={formatMessage(toolMessages.cableHint)} />
      <PanelChips
        chips={CABLE_TYPES.map(type => ({
          label: CABLE_DEFINITIONS[type].name,
          isSelected: type === cableType,
          onPress: () => setCableType(type),
        }))}
      />
    </>
  );
}
