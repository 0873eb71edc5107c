import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import {memo, useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {CheckMark} from '../../../components/forms/CheckMark';
import {IconButton} from '../../../components/IconButton';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {Touchable} from '../../../components/Touchable';
import {NOTE_GROUPS} from '../../../domain/scout/notes/groups';
import type {Note} from '../../../domain/scout/notes/makeNotes';
import {createThemedStyles} from '../../../helpers/theme';
import {CONTROL_HEIGHT} from '../../../helpers/tokens';
import {GrowingInput} from '../GrowingInput';
import {messages} from './messages';

export interface DraftNote extends Note {
  index: number;
  isIncluded: boolean;
}

/** Memoized, so that a keystroke renders one row. */
export const DraftRow = memo(function DraftRowContent({
  note,
  onChange,
}: {
  note: DraftNote;
  onChange: (note: DraftNote) => void;
}) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const {text, isIncluded} = note;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={formatMessage(messages.include, {text})}
        aria-checked={isIncluded}
        onPress={() => onChange({...note, isIncluded: !isIncluded})}
        style={styles.control}>
        <CheckMark isChecked={isIncluded} />
      </Touchable>
      <View style={styles.text}>
        <GrowingInput
          aria-label={formatMessage(messages.noteText, {
            number: note.index + 1,
          })}
          autoFocus={text === ''}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={text}
          onChangeText={nextText => onChange({...note, text: nextText})}
          style={!isIncluded && styles.excluded}
        />
      </View>
      <IconButton
        icon={SwapOutlined}
        color="textMuted"
        label={formatMessage(messages.changeGroup, {text})}
        onPress={() => setIsChoosingGroup(true)}
        style={styles.control}
      />
      {isChoosingGroup && (
        <ActionSheet
          title={formatMessage(messages.moveTo)}
          actions={NOTE_GROUPS.filter(group => group !== note.group).map(
            group => ({
              label: formatMessage(messages[group]),
              onPress: () => onChange({...note, group}),
            }),
          )}
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </View>
  );
});

const useThemedStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  control: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: {flex: 1, paddingVertical: 2},
  excluded: {color: colors.textMuted, textDecorationLine: 'line-through'},
}));
