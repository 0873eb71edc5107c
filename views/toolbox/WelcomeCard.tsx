import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {patchMessages} from '../../components/patch/messages';
import {useCreateShow} from '../../components/patch/useCreateShow';
import {Text} from '../../components/Text';
import {commonMessages} from '../../helpers/messages';
import {useImportFile} from '../../helpers/usePickFiles';
import {messages} from './messages';

/** Takes the place of the current show until there is a show. */
export function WelcomeCard() {
  const {formatMessage} = useIntl();
  const {startCreating, sheet} = useCreateShow();
  const importFile = useImportFile();
  return (
    <Card>
      <Text variant="title">{formatMessage(messages.welcomeTitle)}</Text>
      <Text variant="paragraph" color="textMuted">
        {formatMessage(messages.welcomeMessage)}
      </Text>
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
      {sheet}
    </Card>
  );
}
