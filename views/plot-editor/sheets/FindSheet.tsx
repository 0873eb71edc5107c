import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {List} from '../../../components/List';
import {Row} from '../../../components/Row';
import {SearchBar} from '../../../components/SearchField';
import {ListHeader} from '../../../components/Section';
import {Sheet} from '../../../components/sheets/Sheet';
import {NoResultsState} from '../../../components/states/NoResultsState';
import {mergeBounds} from '../../../domain/plot/geometry/bounds';
import {getElementSubtitle} from '../describeElement';
import type {EditorSheetProps} from '../Editor';
import {toolMessages} from '../tools/messages';
import {sheetMessages} from './messages';
import {
  filterSearchItems,
  listSearchItems,
  type SearchItem,
} from './searchItems';

/** Lists the visible elements. It is also how a screen reader selects them. */
export function FindSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {scene} = editor;
  const [query, setQuery] = useState('');
  const allItems = useMemo(() => listSearchItems(scene), [scene]);
  const matches = filterSearchItems(allItems, query);

  function selectItems(items: readonly SearchItem[]) {
    onClose();
    editor.select(items.map(({figure}) => figure.element.id));
    editor.camera.fitBounds(
      mergeBounds(items.map(({figure}) => figure.bounds)),
    );
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(toolMessages.find)}
      onClose={onClose}
      footer={
        query.trim() !== '' &&
        matches.length > 1 && (
          <Button
            variant="primary"
            label={formatMessage(sheetMessages.selectMatches, {
              count: matches.length,
            })}
            onPress={() => selectItems(matches)}
          />
        )
      }>
      <SearchBar
        autoFocus
        label={formatMessage(sheetMessages.findLabel)}
        value={query}
        onChangeText={setQuery}
      />
      {query === '' && (
        <ListHeader title={formatMessage(sheetMessages.findHint)} />
      )}
      {matches.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <List
          data={matches}
          scrollResetKey={query}
          keyExtractor={item => item.figure.element.id}
          renderItem={({item}) => (
            <Row
              title={item.title}
              subtitle={getElementSubtitle(scene, item.figure.element)}
              onPress={() => selectItems([item])}
            />
          )}
        />
      )}
    </Sheet>
  );
}
