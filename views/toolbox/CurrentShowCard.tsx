import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useImportFile} from '../../helpers/usePickFiles';
import {messages} from './messages';

export function CurrentShowCard() {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const importFile = useImportFile();
  return (
    <Card>
      <Text variant="title">{formatMessage(messages.welcomeTitle)}</Text>
      <Text variant="paragraph" color="textMuted">
        {formatMessage(messages.welcomeMessage)}
      </Text>
      <ButtonRow>
        <Button
          label={formatMessage(messages.createShow)}
          onPress={() => openScreen('Shows')}
        />
        <Button
          variant="primary"
          label={formatMessage(commonMessages.import)}
          onPress={importFile}
        />
      </ButtonRow>
    </Card>
  );
}
