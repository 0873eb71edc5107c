import AudioOutlined from '@ant-design/icons-svg/es/asn/AudioOutlined';
import CameraOutlined from '@ant-design/icons-svg/es/asn/CameraOutlined';
import WifiOutlined from '@ant-design/icons-svg/es/asn/WifiOutlined';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useIntl} from 'react-intl';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/Permissions';
import {useServices} from '../../services/useServices';
import {LoadingState} from './LoadingState';
import {messages} from './messages';
import {StateView} from './StateView';

const PERMISSION_ICONS = {
  camera: CameraOutlined,
  localNetwork: WifiOutlined,
  microphone: AudioOutlined,
  speechRecognition: AudioOutlined,
};

interface PermissionProps {
  permission: PermissionName;
}

export function PermissionDeniedState({permission}: PermissionProps) {
  const {formatMessage} = useIntl();
  const {links} = useServices();
  return (
    <StateView
      icon={PERMISSION_ICONS[permission]}
      iconColor="warning"
      title={formatMessage(messages[`${permission}.title`])}
      message={formatMessage(messages[`${permission}.message`])}
      actions={[
        {
          label: formatMessage(messages.openSettings),
          onPress: links.openAppSettings,
        },
      ]}
    />
  );
}

/** Requests permission on mount, and renders children once it is granted. */
export function PermissionGuard({
  permission,
  children,
}: PropsWithChildren<PermissionProps>) {
  const {permissions, lifecycle} = useServices();
  const [status, setStatus] = useState<PermissionStatus | 'pending'>('pending');
  const [failure, setFailure] = useState<{error: unknown}>();

  useEffect(() => {
    const reportFailure = (error: unknown) => setFailure({error});
    permissions.request(permission).then(setStatus, reportFailure);
    // The user may come back from the system settings with a new answer.
    return lifecycle.isForeground.subscribe(isForeground => {
      if (isForeground) {
        permissions.check(permission).then(setStatus, reportFailure);
      }
    });
  }, [lifecycle, permission, permissions]);

  if (failure) {
    // The screen's error boundary shows it, with a retry.
    throw failure.error;
  }
  if (status === 'pending') {
    return <LoadingState />;
  }
  return status === 'granted' ? (
    children
  ) : (
    <PermissionDeniedState permission={permission} />
  );
}
