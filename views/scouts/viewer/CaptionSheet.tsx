import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/forms/TextField';
import {Sheet} from '../../../components/sheets/Sheet';
import type {MediaBlock} from '../../../domain/scout/records';
import {commonMessages} from '../../../helpers/messages';
import {useAppDispatch} from '../../../store/hooks';
import {setBlockBody} from '../../../store/scouts/blockThunks';
import {MAX_CAPTION_LENGTH} from '../blocks/MediaCard';
import {messages} from './messages';

/** Saves as it is typed. */
export function CaptionSheet({
  block,
  onClose,
}: {
  block: MediaBlock;
  onClose: () => void;
}) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <Sheet
      title={formatMessage(messages.editCaption)}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={formatMessage(commonMessages.done)}
          onPress={onClose}
        />
      }>
      <TextField
        autoFocus
        autoCorrect
        label={formatMessage(messages.caption)}
        maxLength={MAX_CAPTION_LENGTH}
        value={block.body}
        onChangeText={body => dispatch(setBlockBody(block.id, body))}
        onSubmitEditing={onClose}
      />
    </Sheet>
  );
}
