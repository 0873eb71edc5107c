import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {cancelCommand} from '../../domain/console/fixtureActions';
import type {LiveConsole} from '../../domain/console/LiveConsole';
import {commonMessages} from '../../helpers/messages';
import {spacing} from '../../helpers/tokens';
import {useObservable} from '../../helpers/useObservable';
import {Button, type ButtonProps} from '../Button';
import {Text} from '../Text';
import {messages} from './messages';
import {describeUniverses, listStatusNotes} from './outputText';
import {MAX_CAPTION_SCALE} from './textScale';
import {useEngineValue} from './useEngineValue';

export function OutputNotes({live: {engine, output}}: {live: LiveConsole}) {
  const {formatMessage} = useIntl();
  const status = useObservable(output.status);
  const command = useEngineValue(engine, ({state}) => state.command);
  return (
    <>
      {listStatusNotes(status).map(note => (
        <Note key={note} text={note} />
      ))}
      {status.declinedUniverses.length > 0 && (
        <Note
          text={formatMessage(messages.declinedNote, {
            universes: describeUniverses(status.declinedUniverses),
          })}
          action={{
            label: formatMessage(messages.review),
            onPress: output.reviewDeclinedUniverses,
          }}
        />
      )}
      {command && (
        <Note
          text={formatMessage(messages.commandNote, {name: command.name})}
          action={{
            label: formatMessage(commonMessages.cancel),
            onPress: () => engine.apply(cancelCommand),
          }}
        />
      )}
    </>
  );
}

function Note({text, action}: {text: string; action?: ButtonProps}) {
  return (
    <View style={[styles.note, !action && styles.textOnly]}>
      <Text
        role="alert"
        variant="caption"
        color="warning"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} variant="plain" />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', marginTop: -6},
  textOnly: {paddingBottom: 10},
  text: {flex: 1, paddingHorizontal: spacing.md},
});
