import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../domain/text/getErrorMessage';
import {encodeBase64} from '../../formats/base64';
import {useColors} from '../../helpers/theme';
import {useServices} from '../../services/useServices';
import {LoadingState} from '../states/LoadingState';
import {messages} from './messages';
import {PdfFailureState} from './PdfFailureState';
import {
  createPdfJsPage,
  type AppReply,
  type PageContent,
  type PageMessage,
  type PdfFailure,
} from './pdfJsPage';

interface PdfJsViewProps<Result> extends PageContent {
  path: string;
  onRendered?: (result: Result) => void;
}

/** Runs a pdf.js page in the web view, and serves it the file at path. Give it a new key for a new file. */
export function PdfJsView<Result>({
  path,
  css,
  script,
  onRendered,
}: PdfJsViewProps<Result>) {
  const {formatMessage} = useIntl();
  const {fileStore, webView} = useServices();
  const {background} = useColors();
  const html = useMemo(() => createPdfJsPage({css, script}), [css, script]);
  const [status, setStatus] = useState<'loading' | 'rendered' | PdfFailure>(
    'loading',
  );

  async function handleMessage(
    message: PageMessage<Result>,
    sendReply: (reply: AppReply) => void,
  ) {
    switch (message.kind) {
      case 'getSize':
        return sendReply({
          kind: 'size',
          sizeBytes: await fileStore.getSize(path),
        });
      case 'readRange':
        return sendReply({
          kind: 'range',
          offset: message.offset,
          base64: encodeBase64(await fileStore.readRange(path, message)),
        });
      case 'rendered':
        setStatus('rendered');
        return onRendered?.(message.result);
      case 'failed':
        return setStatus(message);
    }
  }

  if (typeof status === 'object') {
    return (
      <PdfFailureState failure={status} onRetry={() => setStatus('loading')} />
    );
  }
  return (
    <View style={styles.fill}>
      <webView.HtmlView
        label={formatMessage(messages.label)}
        html={html}
        onMessage={(json, sendJson) =>
          handleMessage(JSON.parse(json), reply =>
            sendJson(JSON.stringify(reply)),
          ).catch(error => setStatus({reason: getErrorMessage(error)}))
        }
        onError={reason => setStatus({reason})}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor: background}]}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
