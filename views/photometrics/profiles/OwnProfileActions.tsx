import DeleteOutlined from '@ant-design/icons-svg/es/asn/DeleteOutlined';
import EditOutlined from '@ant-design/icons-svg/es/asn/EditOutlined';
import {useIntl} from 'react-intl';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import type {PhotometricProfile} from '../../../domain/photometrics/records';
import {commonMessages} from '../../../helpers/messages';
import {useNavigation} from '../../../helpers/navigation';
import {useShowToast} from '../../../helpers/toast';
import {useAppDispatch} from '../../../store/hooks';
import {deleteRecords} from '../../../store/records/thunks';

export function OwnProfileActions({
  record,
  onDeleted,
}: {
  record: PhotometricProfile;
  onDeleted: () => void;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function deleteProfile() {
    const onUndo = dispatch(deleteRecords({photometricProfiles: [record]}));
    showToast({
      message: formatMessage(commonMessages.deleted, {name: record.name}),
      onUndo,
    });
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
