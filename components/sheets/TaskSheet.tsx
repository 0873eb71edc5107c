import {useIntl} from 'react-intl';
import {describeSaveError} from '../../helpers/describeSaveError';
import {commonMessages} from '../../helpers/messages';
import type {TaskRunner} from '../../helpers/useTask';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import {Text} from '../Text';
import {Sheet} from './Sheet';

interface TaskSheetProps {
  runner: TaskRunner;
  title: string;
  failureTitle: string;
  describeError?: (error: unknown) => string;
}

/** Shows the progress or the failure of useTask. It renders nothing while idle. */
export function TaskSheet({
  runner: {state, cancel},
  title,
  failureTitle,
  describeError = describeSaveError,
}: TaskSheetProps) {
  const {formatMessage, formatNumber} = useIntl();
  if (state.kind === 'idle') {
    return null;
  }
  if (state.kind === 'failed') {
    return (
      <Sheet title={failureTitle} onClose={cancel}>
        <Banner tone="danger" message={describeError(state.error)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isPersistent
      title={title}
      onClose={cancel}
      footer={
        <Button label={formatMessage(commonMessages.cancel)} onPress={cancel} />
      }>
      <ProgressBar label={title} fraction={state.fraction} />
      <Text variant="caption" color="textMuted">
        {formatNumber(state.fraction, {style: 'percent'})}
      </Text>
    </Sheet>
  );
}
