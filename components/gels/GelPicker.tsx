import {useState} from 'react';
import {useIntl} from 'react-intl';
import {getGelTitle, type Gel} from '../../domain/gels/gels';
import {List} from '../List';
import {Row} from '../Row';
import {SearchBar} from '../SearchField';
import {Sheet} from '../sheets/Sheet';
import {NoResultsState} from '../states/NoResultsState';
import {GelSwatch} from './GelSwatch';
import {describeGel, searchGels} from './gelText';
import {messages} from './messages';

interface GelPickerProps {
  title: string;
  gels: readonly Gel[];
  onPick: (gel: Gel) => void;
  /** Also called before onPick. */
  onClose: () => void;
}

export function GelPicker({title, gels, onPick, onClose}: GelPickerProps) {
  const {formatMessage} = useIntl();
  const [query, setQuery] = useState('');
  const matches = searchGels(gels, query);
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <SearchBar
        label={formatMessage(messages.search)}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <NoResultsState query={query} />
      ) : (
        <List
          data={matches}
          scrollResetKey={query}
          keyExtractor={gel => gel.id}
          renderItem={({item: gel}) => (
            <Row
              title={getGelTitle(gel)}
              subtitle={describeGel(gel)}
              leading={<GelSwatch gels={[gel]} />}
              onPress={() => {
                onClose();
                onPick(gel);
              }}
            />
          )}
        />
      )}
    </Sheet>
  );
}
