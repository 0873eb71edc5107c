import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {patchMessages} from '../../components/patch/messages';
import {useCreateShow} from '../../components/patch/useCreateShow';
import {Text} from '../../components/Text';
import {commonMessages} from '../../helpers/messages';
import {useIsWideLayout} from '../../helpers/theme';
import {spacing} from '../../helpers/tokens';
import {useImportFile} from '../../helpers/usePickFiles';
import {messages} from './messages';

/** Takes the place of the current show until there is a show. */
export function WelcomeCard() {
  const {formatMessage} = useIntl();
  const {startCreating, sheet} = useCreateShow();
  const importFile = useImportFile();
  const isWide = useIsWideLayout();
  return (
    <Card style={isWide && styles.wideCard}>
      <View style={[styles.texts, isWide && styles.wideTexts]}>
        <Text variant="title">{formatMessage(messages.welcomeTitle)}</Text>
        <Text variant="paragraph" color="textMuted">
          {formatMessage(messages.welcomeMessage)}
        </Text>
      </View>
      <View style={isWide && styles.wideButtons}>
        <ButtonRow>
          <Button
            label={formatMessage(patchMessages.createShow)}
            onPress={startCreating}
          />
          <Button
            variant="primary"
            label={formatMessage(commonMessages.import)}
            onPress={importFile}
          />
        </ButtonRow>
      </View>
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideCard: {flexDirection: 'row', alignItems: 'center', padding: spacing.lg},
  texts: {gap: spacing.sm},
  wideTexts: {flex: 1},
  wideButtons: {width: 360},
});
