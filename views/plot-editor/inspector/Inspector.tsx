import CopyOutlined from '@ant-design/icons-svg/es/asn/CopyOutlined';
import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import SnippetsOutlined from '@ant-design/icons-svg/es/asn/SnippetsOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {SelectField} from '../../../components/forms/SelectField';
import {deleteElements} from '../../../domain/plot/edits/deleteElements';
import {moveToLayer} from '../../../domain/plot/edits/layers';
import {updateElements} from '../../../domain/plot/edits/replaceElements';
import {commonMessages} from '../../../helpers/messages';
import {useIsWideLayout} from '../../../helpers/theme';
import type {EditorProps} from '../Editor';
import {useClipboard} from '../useClipboard';
import {CableFields} from './CableFields';
import {InspectorHeader} from './InspectorHeader';
import {LabelFields} from './LabelFields';
import {inspectorMessages} from './messages';
import {MultipleFields} from './MultipleFields';
import {RunFields} from './RunFields';
import {SelectionActions, type SelectionProps} from './SelectionActions';
import {getSharedValue} from './sharedSymbolFields';
import {SymbolFields} from './SymbolFields';

function SelectionFields({editor}: EditorProps) {
  const [element] = editor.selection;
  if (editor.selection.length > 1) {
    return <MultipleFields editor={editor} />;
  }
  switch (element.type) {
    case 'symbol':
      return <SymbolFields editor={editor} symbol={element} />;
    case 'run':
      return <RunFields editor={editor} run={element} />;
    case 'cable':
      return <CableFields editor={editor} cable={element} />;
    case 'label':
      return <LabelFields editor={editor} label={element} />;
  }
}

function CommonFields({editor}: EditorProps) {
  const {formatMessage} = useIntl();
  const {plot, selection, selectedIds} = editor;
  return (
    <>
      <SelectField
        label={formatMessage(inspectorMessages.layer)}
        placeholder={formatMessage(inspectorMessages.mixed)}
        options={plot.layers
          .map(({id, name}) => ({value: id, label: name}))
          .reverse()}
        value={getSharedValue(selection.map(element => element.layerId)) ?? ''}
        onChange={layerId =>
          editor.edit(latestPlot =>
            moveToLayer(latestPlot, selectedIds, layerId),
          )
        }
      />
      {selection.some(element => element.labelOffset) && (
        <Button
          label={formatMessage(inspectorMessages.resetLabel)}
          onPress={() =>
            editor.edit(latestPlot =>
              updateElements(latestPlot, selection, {labelOffset: undefined}),
            )
          }
        />
      )}
    </>
  );
}

/** Needs a selection. On a phone its fields stay folded until asked for, to leave room for the plot. */
export function Inspector({editor, onSelectSeveral}: SelectionProps) {
  const {formatMessage} = useIntl();
  const isWide = useIsWideLayout();
  const hasIcons = !isWide;
  const {canPaste, copySelection, pasteElements} = useClipboard(editor);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <InspectorHeader
        editor={editor}
        isExpanded={isExpanded}
        onToggle={isWide ? undefined : () => setIsExpanded(!isExpanded)}
      />
      {(isWide || !isExpanded) && (
        <>
          <SelectionActions editor={editor} onSelectSeveral={onSelectSeveral} />
          <ButtonRow>
            <Button
              icon={hasIcons ? CopyOutlined : undefined}
              label={formatMessage(inspectorMessages.copy)}
              onPress={copySelection}
              style={styles.button}
            />
            <Button
              icon={hasIcons ? SnippetsOutlined : undefined}
              label={formatMessage(inspectorMessages.paste)}
              isDisabled={!canPaste}
              onPress={pasteElements}
              style={styles.button}
            />
            <Button
              variant="danger"
              icon={hasIcons ? DeleteOutlined : undefined}
              label={formatMessage(commonMessages.delete)}
              onPress={() =>
                editor.edit(plot => deleteElements(plot, editor.selectedIds))
              }
              style={styles.button}
            />
          </ButtonRow>
        </>
      )}
      {(isWide || isExpanded) && (
        <>
          <SelectionFields key={editor.selectedIds.join()} editor={editor} />
          <CommonFields editor={editor} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({button: {paddingHorizontal: 0}});
