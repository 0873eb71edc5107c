import TagsOutlined from '@ant-design/icons-svg/es/asn/TagsOutlined';
import {useImperativeHandle, useState} from 'react';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {Button} from '../../../components/Button';
import {
  FormSegmentedField,
  FormTextField,
} from '../../../components/forms/formFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {
  createLabel,
  LABEL_SIZES,
  type LabelElement,
} from '../../../domain/plot/elements';
import type {Point} from '../../../domain/plot/geometry/point';
import type {EditorProps} from '../Editor';
import {createOptions, inspectorMessages} from '../inspector/messages';
import {LabelFieldsSheet} from '../sheets/LabelFieldsSheet';
import {Hint} from './Hint';
import {toolMessages} from './messages';
import {createSelectionDrag} from './selectionDrags';

export function LabelTool({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const [position, setPosition] = useState<Point | null>(null);
  const [isChoosingFields, setIsChoosingFields] = useState(false);

  useImperativeHandle(editor.toolRef, () => ({
    onTap: ({point}) => setPosition(point),
    createDrag: touch => createSelectionDrag(editor, touch),
  }));

  return (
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
      {position && (
        <FormSheet<Pick<LabelElement, 'text' | 'size'>>
          title={formatMessage(toolMessages.newLabel)}
          submitLabel={formatMessage(toolMessages.add)}
          initialValues={{text: '', size: 'medium'}}
          schema={object({
            text: string()
              .trim()
              .required(formatMessage(toolMessages.textRequired)),
          })}
          onSubmit={({text, size}) => {
            editor.add([createLabel({...position, text: text.trim(), size})]);
            setPosition(null);
          }}
          onClose={() => setPosition(null)}>
          <FormTextField
            name="text"
            label={formatMessage(inspectorMessages.text)}
            multiline
            autoFocus
          />
          <FormSegmentedField
            name="size"
            label={formatMessage(inspectorMessages.size)}
            options={createOptions(LABEL_SIZES)}
          />
        </FormSheet>
      )}
    </>
  );
}
