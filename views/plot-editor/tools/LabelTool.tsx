import TagsOutlined from '@ant-design/icons-svg/es/asn/TagsOutlined';
import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/forms/TextField';
import {SheetButtons} from '../../../components/sheets/SheetButtons';
import {
  createPointSnap,
  type Snap,
} from '../../../domain/plot/edits/dragElements';
import {createLabel} from '../../../domain/plot/elements';
import type {EditorProps} from '../Editor';
import {inspectorMessages} from '../inspector/messages';
import {LabelFieldsSheet} from '../sheets/LabelFieldsSheet';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {createSelectionDrag} from './selectionDrags';
import {useToolPreview} from './useToolPreview';

export function LabelTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const [marker, setMarker] = useState<Snap>();
  const [text, setText] = useState('');
  const [isChoosingFields, setIsChoosingFields] = useState(false);

  useToolPreview(editor, {snap: marker});
  useImperativeHandle(editor.toolRef, () => ({
    onTap: ({point}) => setMarker(createPointSnap(point)),
    createDrag: touch => createSelectionDrag(editor, touch),
  }));

  function clearDraft() {
    setMarker(undefined);
    setText('');
  }

  function addLabel() {
    if (marker && text.trim() !== '') {
      editor.add([createLabel({...marker.point, text: text.trim()})]);
      clearDraft();
    }
  }

  return marker ? (
    <>
      <TextField
        autoFocus
        label={formatMessage(inspectorMessages.text)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addLabel}
      />
      <SheetButtons
        label={formatMessage(toolMessages.add)}
        isDisabled={text.trim() === ''}
        onPress={addLabel}
        onCancel={clearDraft}
      />
    </>
  ) : (
    <>
      <Hint text={formatMessage(toolMessages.labelHint)} />
      <Button
        icon={TagsOutlined}
        label={formatMessage(toolMessages.labelFields)}
        onPress={() => setIsChoosingFields(true)}
      />
      {isChoosingFields && (
        <LabelFieldsSheet
          editor={editor}
          onClose={() => setIsChoosingFields(false)}
        />
      )}
    </>
  );
}
