import {useIntl} from 'react-intl';
import type {Output} from '../../domain/console/output/Output';
import {useServices} from '../../services/useServices';
import {prepareOutputConfig} from '../../store/console/thunks';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

export function useDefaultSourceName(): string {
  const deviceName = useServices().deviceInfo.getDeviceName();
  return useIntl().formatMessage(messages.defaultSourceName, {deviceName});
}

/** The returned function starts output with the stored settings. */
export function useStartOutput(output: Output): () => void {
  const dispatch = useAppDispatch();
  const defaultSourceName = useDefaultSourceName();
  return () => output.start(dispatch(prepareOutputConfig(defaultSourceName)));
}
