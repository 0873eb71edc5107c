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
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {createLabel, type LabelElement} from '../../../domain/plot/elements';
import {commonMessages} from '../../../helpers/messages';
import type {EditorProps} from '../Editor';
import {inspectorMessages} from '../inspector/messages';
import {LabelFieldsSheet} from '../sheets/LabelFieldsSheet';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {createSelectionDrag, findTarget} from './selectionDrags';
import {useToolPreview} from './useToolPreview';

export function LabelTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const [marker, setMarker] = useState<Snap>();
  const [editedLabel, setEditedLabel] = useState<LabelElement>();
  const [text, setText] = useState('');
  const [isChoosingFields, setIsChoosingFields] = useState(false);

  useToolPreview(editor, {snap: marker});
  useImperativeHandle(editor.toolRef, () => ({
    onTap(touch) {
      const element = findTarget(editor, touch)?.element;
      const label = element?.type === 'label' ? element : undefined;
      setMarker(createPointSnap(label ?? touch.point));
      setEditedLabel(label);
      if (label || editedLabel) {
        setText(label?.text ?? '');
      }
    },
    createDrag: touch => createSelectionDrag(editor, touch),
  }));

  function clearDraft() {
    setMarker(undefined);
    setText('');
  }

  function saveLabel() {
    const fields = {text: text.trim()};
    if (!marker || fields.text === '') {
      return;
    }
    if (editedLabel) {
      editor.edit(plot => updateElements(plot, [editedLabel], fields));
    } else {
      editor.add([createLabel({...marker.point, ...fields})]);
    }
    clearDraft();
  }

  return marker ? (
    <>
      <TextField
        autoFocus
        multiline={editedLabel?.text.includes('\n')}
        label={formatMessage(inspectorMessages.text)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
      <SheetButtons
        label={formatMessage(
          editedLabel ? commonMessages.save : toolMessages.add,
        )}
        isDisabled={text.trim() === ''}
        onPress={saveLabel}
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
