import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ModeBar} from '../../components/ModeBar';
import {ScrollContent} from '../../components/ScrollContent';
import type {Table} from '../../formats/patch-list/Table';
import {useNavigation} from '../../helpers/navigation';
import {useIsWideLayout} from '../../helpers/theme';
import {useTopBar} from '../../helpers/useTopBar';
import type {NamedFile} from '../../services/FileStore';
import {ColumnMapper} from './ColumnMapper';
import {ListNotices} from './ListNotices';
import {ListPreview} from './ListPreview';
import {messages} from './messages';
import {TypeMatcher} from './TypeMatcher';
import type {usePatchList} from './usePatchList';

type SectionName = 'columns' | 'types' | 'rows';

const PHONE_SECTIONS: SectionName[] = ['columns', 'types', 'rows'];
/** A tablet shows the columns beside these. */
const TABLET_SECTIONS: SectionName[] = ['rows', 'types'];

interface PatchListEditorProps {
  file: NamedFile;
  table: Table;
  patchList: ReturnType<typeof usePatchList>;
  onContinue: () => void;
}

export function PatchListEditor({
  file,
  table,
  patchList,
  onContinue,
}: PatchListEditorProps) {
  const {list, mapping, groups, matches} = patchList;
  const {formatMessage} = useIntl();
  const {replaceScreen} = useNavigation();
  const isWide = useIsWideLayout();
  const [chosenSection, setChosenSection] = useState<SectionName>('columns');
  const sections = isWide ? TABLET_SECTIONS : PHONE_SECTIONS;
  const section = sections.includes(chosenSection)
    ? chosenSection
    : sections[0];
  useTopBar({title: formatMessage(messages.listTitle), subtitle: file.name});

  const columns = (
    <ScrollContent>
      <ListNotices list={list} mapping={mapping} />
      <ColumnMapper
        table={table}
        mapping={mapping}
        onChange={patchList.setColumn}
      />
      <Button
        variant="plain"
        label={formatMessage(messages.notPatchList)}
        onPress={() => replaceScreen('FileImport', {file})}
      />
    </ScrollContent>
  );
  return (
    <>
      <View style={styles.panes}>
        {isWide && <View style={styles.pane}>{columns}</View>}
        <View style={styles.pane}>
          <ModeBar
            label={formatMessage(messages.listSections)}
            options={sections.map(value => ({
              value,
              label: formatMessage(messages[value]),
            }))}
            value={section}
            onChange={setChosenSection}
          />
          {section === 'columns' && columns}
          {section === 'types' && (
            <TypeMatcher
              groups={groups}
              matches={matches}
              onChange={patchList.setMatch}
            />
          )}
          {section === 'rows' && <ListPreview rows={list.rows} />}
        </View>
      </View>
      <BottomBar>
        <Button
          variant="primary"
          label={formatMessage(messages.continue, {count: list.rows.length})}
          isBusy={patchList.isReading}
          isDisabled={list.rows.length === 0}
          onPress={onContinue}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  pane: {flex: 1},
});
