import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useDeleteAction} from '../../../components/sheets/useDeleteAction';
import type {PhotometricProfile} from '../../../domain/photometrics/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';

export function OwnProfileActions({
  record,
  onDeleted,
}: {
  record: PhotometricProfile;
  onDeleted: () => void;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const deleteAction = useDeleteAction('photometricProfiles')(record);

  function deleteProfile() {
    deleteAction.onPress();
    onDeleted();
  }

  return (
    <RowGroup>
      {record.origin === 'meter' && (
        <Row
          icon={EditOutlined}
          title={formatMessage(commonMessages.edit)}
          onPress={() => openScreen('MeterProfileForm', {profileId: record.id})}
        />
      )}
      <Row
        icon={DeleteOutlined}
        iconColor="danger"
        title={formatMessage(commonMessages.delete)}
        titleColor="danger"
        onPress={deleteProfile}
      />
    </RowGroup>
  );
}
