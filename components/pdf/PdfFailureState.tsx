import {useIntl} from 'react-intl';
import {ErrorState} from '../states/ErrorState';
import {messages} from './messages';
import type {PdfFailure} from './pdfJsPage';

/** By the name of the pdf.js exception. */
const KNOWN_FAILURE_MESSAGES = new Map([
  ['PasswordException', messages.passwordMessage],
  ['InvalidPDFException', messages.damagedMessage],
]);

export function PdfFailureState({
  failure: {reason, errorName = ''},
  onRetry,
}: {
  failure: PdfFailure;
  onRetry: () => void;
}) {
  const {formatMessage} = useIntl();
  return (
    <ErrorState
      title={formatMessage(messages.failedTitle)}
      message={formatMessage(
        KNOWN_FAILURE_MESSAGES.get(errorName) ?? messages.failedMessage,
        {reason},
      )}
      onRetry={onRetry}
    />
  );
}
