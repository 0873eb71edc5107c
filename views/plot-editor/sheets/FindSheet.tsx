import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {List} from '../../../components/List';
import {Row} from '../../../components/Row';
import {SearchBar} from '../../../components/SearchField';
import {Sheet} from '../../../components/sheets/Sheet';
import {NoResultsState} from '../../../components/states/NoResultsState';
import type {Figure} from '../../../domain/plot/Scene';
import {sortNaturally} from '../../../domain/text/naturalOrder';
import {filterByQuery} from '../../../domain/text/search';
import {describeElement} from '../describeElement';
import type {EditorSheetProps} from '../Editor';
import {toolMessages} from '../tools/messages';
import {sheetMessages} from './messages';

/** Lists the visible elements. It is also how a screen reader selects one. */
export function FindSheet({editor, onClose}: EditorSheetProps) {
  const {formatMessage} = useIntl();
  const {scene} = editor;
  const [query, setQuery] = useState('');
  const allItems = useMemo(
    () =>
      sortNaturally(
        scene.figures.map(figure => ({
          figure,
          ...describeElement(scene, figure.element),
        })),
        item => item.title,
      ),
    [scene],
  );
  const items = filterByQuery(
    allItems,
    query,
    item => `${item.title} ${item.subtitle}`,
  );

  function showFigure({element, bounds}: Figure) {
    onClose();
    editor.select([element.id]);
    editor.camera.fitBounds(bounds);
  }

  return (
    <Sheet
      isFullHeight
      title={formatMessage(toolMessages.find)}
      onClose={onClose}>
      <SearchBar
        label={formatMessage(sheetMessages.findLabel)}
        value={query}
        onChangeText={setQuery}
      />
      {items.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <List
          data={items}
          scrollResetKey={query}
          keyExtractor={item => item.figure.element.id}
          renderItem={({item}) => (
            <Row
              title={item.title}
              subtitle={item.subtitle}
              onPress={() => showFigure(item.figure)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
