import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {Card, RowGroup} from '../../../components/Card';
import {Columns} from '../../../components/Columns';
import {DiscardSheet} from '../../../components/forms/DiscardSheet';
import {ScrollContent} from '../../../components/ScrollContent';
import {Section} from '../../../components/Section';
import {MissingRecordState} from '../../../components/states/MissingRecordState';
import {StateView} from '../../../components/states/StateView';
import {Text} from '../../../components/Text';
import {NOTE_GROUPS} from '../../../domain/scout/notes/groups';
import {formatNotes, makeNotes} from '../../../domain/scout/notes/makeNotes';
import type {TabReference} from '../../../domain/scout/scouts';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScoutsScreenProps} from '../../../services/screens/scouts';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {deleteRecords} from '../../../store/records/thunks';
import {addBlock} from '../../../store/scouts/blockThunks';
import {DraftRow, type DraftNote} from './DraftRow';
import {messages} from './messages';

export function ScoutNotes({memoId}: ScoutsScreenProps['ScoutNotes']) {
  const {formatMessage} = useIntl();
  const {closeScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const memoBlock = useAppSelector(state =>
    selectRecord(state, 'scoutBlocks', memoId),
  );
  const [initialDraft] = useState(() =>
    makeNotes(memoBlock?.body ?? '').map((note, index): DraftNote => ({
      ...note,
      index,
      isIncluded: true,
    })),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isInserted, setIsInserted] = useState(false);
  const changeNote = useCallback(
    (changed: DraftNote) =>
      setDraft(notes =>
        notes.map(note => (note.index === changed.index ? changed : note)),
      ),
    [],
  );
  const acceptedNotes = draft.filter(
    note => note.isIncluded && note.text.trim() !== '',
  );
  const cancelDraft = () =>
    draft === initialDraft ? closeScreen() : setIsConfirmingDiscard(true);

  useTopBar({
    title: formatMessage(messages.title),
    subtitle: formatMessage(messages.subtitle),
    leftButton: {
      icon: 'close',
      label: formatMessage(commonMessages.close),
      onPress: cancelDraft,
    },
    onBack: cancelDraft,
  });

  if (!memoBlock) {
    return <MissingRecordState />;
  }
  if (draft.length === 0) {
    return (
      <StateView
        icon={AudioOutlined}
        title={formatMessage(messages.emptyTitle)}
        message={formatMessage(messages.emptyMessage)}
      />
    );
  }

  function insertNotes(tab: TabReference) {
    const body = formatNotes(acceptedNotes, group =>
      formatMessage(messages[group]),
    );
    const block = dispatch(addBlock(tab, {kind: 'text', body}, memoId));
    setIsInserted(true);
    showToast({
      message: formatMessage(messages.inserted),
      onUndo: () => dispatch(deleteRecords({scoutBlocks: [block]})),
    });
    closeScreen();
  }

  const addNote = () =>
    setDraft([
      ...draft,
      {index: draft.length, group: 'other', text: '', isIncluded: true},
    ]);

  const sections = NOTE_GROUPS.filter(group =>
    draft.some(note => note.group === group),
  ).map(group => (
    <Section key={group} title={formatMessage(messages[group])}>
      <RowGroup>
        {draft
          .filter(note => note.group === group)
          .map(note => (
            <DraftRow key={note.index} note={note} onChange={changeNote} />
          ))}
      </RowGroup>
    </Section>
  ));

  return (
    <>
      <ScrollContent isFullWidth>
        <Columns
          first={
            <>
              {sections}
              <Button
                variant="plain"
                icon={PlusOutlined}
                label={formatMessage(messages.addNote)}
                onPress={addNote}
              />
            </>
          }
          second={
            <Section title={formatMessage(messages.transcript)}>
              <Card>
                <Text selectable variant="paragraph" color="textMuted">
                  {memoBlock.body}
                </Text>
              </Card>
            </Section>
          }
        />
      </ScrollContent>
      <BottomBar>
        <Button
          label={formatMessage(commonMessages.cancel)}
          onPress={cancelDraft}
        />
        <Button
          variant="primary"
          label={formatMessage(messages.insert, {count: acceptedNotes.length})}
          isDisabled={acceptedNotes.length === 0 || isInserted}
          onPress={() => insertNotes(memoBlock)}
        />
      </BottomBar>
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={closeScreen}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
