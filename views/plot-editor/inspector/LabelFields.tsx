import {useIntl} from 'react-intl';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {LABEL_SIZES, type LabelElement} from '../../../domain/plot/elements';
import type {EditorProps} from '../Editor';
import {toolMessages} from '../tools/messages';
import {CommitField} from './fields';
import {createOptions, inspectorMessages} from './messages';

export function LabelFields({
  editor,
  label,
}: EditorProps & {label: LabelElement}) {
  const {formatMessage} = useIntl();
  const applyChanges = (changes: Partial<LabelElement>) =>
    editor.edit(plot => updateElements(plot, [label], changes));
  return (
    <>
      <CommitField
        multiline
        label={formatMessage(inspectorMessages.text)}
        value={label.text}
        getError={text =>
          text.trim() === ''
            ? formatMessage(toolMessages.textRequired)
            : undefined
        }
        onCommit={text => applyChanges({text})}
      />
      <SegmentedControl
        label={formatMessage(inspectorMessages.size)}
        options={createOptions(LABEL_SIZES)}
        value={label.size}
        onChange={size => applyChanges({size})}
      />
    </>
  );
}
