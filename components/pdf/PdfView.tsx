import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../../services/useServices';
import {messages} from './messages';
import {PdfFailureState} from './PdfFailureState';
import {PdfJsView} from './PdfJsView';
import {VIEWER_PAGE} from './viewerPage';

/** Fills its parent with the PDF at a FileStore path. It needs no network. */
export function PdfView({path}: {path: string}) {
  const {formatMessage} = useIntl();
  const {NativePdfView} = useServices().webView;
  const [reason, setReason] = useState<string | null>(null);

  // The native view takes the file type from the extension.
  if (!NativePdfView || !path.endsWith('.pdf')) {
    return <PdfJsView key={path} path={path} {...VIEWER_PAGE} />;
  }
  return reason === null ? (
    <NativePdfView
      label={formatMessage(messages.label)}
      path={path}
      onError={setReason}
    />
  ) : (
    <PdfFailureState failure={{reason}} onRetry={() => setReason(null)} />
  );
}
