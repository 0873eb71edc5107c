import {Component, type PropsWithChildren} from 'react';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {intl} from '../../helpers/intl';
import {commonMessages} from '../../helpers/messages';
import {useNavigation} from '../../helpers/navigation';
import {useTopBar} from '../../helpers/useTopBar';
import {ErrorState} from './ErrorState';
import {messages} from './messages';

interface ErrorBoundaryProps extends PropsWithChildren {
  isModal: boolean;
}

interface ErrorBoundaryState {
  reason: string | null;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {reason: null};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return {reason: getErrorMessage(error)};
  }

  render() {
    const {reason} = this.state;
    return reason === null ? (
      this.props.children
    ) : (
      <CrashState
        reason={reason}
        isModal={this.props.isModal}
        onRetry={() => this.setState({reason: null})}
      />
    );
  }
}

function CrashState({
  reason,
  isModal,
  onRetry,
}: {
  reason: string;
  isModal: boolean;
  onRetry: () => void;
}) {
  const {closeScreen} = useNavigation();
  // The crashed screen's buttons have no handlers, and it may have intercepted Back.
  useTopBar({
    title: intl.formatMessage(commonMessages.appName),
    leftButton: isModal
      ? {
          icon: 'close',
          label: intl.formatMessage(commonMessages.close),
          onPress: closeScreen,
        }
      : undefined,
  });
  return (
    <ErrorState
      title={intl.formatMessage(messages.crashTitle)}
      message={intl.formatMessage(messages.crashMessage, {reason})}
      onRetry={onRetry}
    />
  );
}
