import DashboardOutlined from '@ant-design/icons-svg/es/asn/DashboardOutlined';
import ImportOutlined from '@ant-design/icons-svg/es/asn/ImportOutlined';
import PlusOutlined from '@ant-design/icons-svg/es/asn/PlusOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useNavigation} from '../../../helpers/navigation';
import {useIsWideLayout} from '../../../helpers/theme';
import {useEntitlementGuard} from '../../../helpers/useEntitlementGuard';
import {usePickFiles} from '../../../helpers/usePickFiles';
import {selectProfile} from '../../../store/calculators/selectors';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {ProfileList} from './ProfileList';
import {ProfileSheet} from './ProfileSheet';

export function ProfilesPanel({
  onProfileChosen,
}: {
  onProfileChosen: () => void;
}) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const guardAction = useEntitlementGuard();
  const pickFiles = usePickFiles();
  const solverProfileId = useAppSelector(
    state => state.calculators.solver.profileId ?? undefined,
  );
  const [openProfileId, setOpenProfileId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const openProfile = useAppSelector(state =>
    selectProfile(state, openProfileId),
  );

  async function importIesFile() {
    const [file] = await pickFiles();
    if (file) {
      await openScreen('IesImport', {file});
    }
  }

  return (
    <>
      <ProfileList
        selectedId={solverProfileId}
        hasColumns={useIsWideLayout()}
        onPress={profileId => {
          Keyboard.dismiss();
          setOpenProfileId(profileId);
        }}
      />
      <BottomBar>
        <Button
          label={formatMessage(messages.compareTwo)}
          onPress={() =>
            openScreen('ProfileComparison', {profileId: solverProfileId})
          }
        />
        <Button
          variant="primary"
          icon={PlusOutlined}
          label={formatMessage(messages.addProfile)}
          onPress={guardAction(() => setIsAdding(true))}
        />
      </BottomBar>
      {openProfile && (
        <ProfileSheet
          profile={openProfile}
          onChosen={onProfileChosen}
          onClose={() => setOpenProfileId(null)}
        />
      )}
      {isAdding && (
        <ActionSheet
          title={formatMessage(messages.addProfile)}
          actions={[
            {
              label: formatMessage(messages.enterReadings),
              description: formatMessage(messages.enterReadingsDescription),
              icon: DashboardOutlined,
              onPress: () => openScreen('MeterProfileForm'),
            },
            {
              label: formatMessage(messages.importIes),
              description: formatMessage(messages.importIesDescription),
              icon: ImportOutlined,
              onPress: importIesFile,
            },
          ]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
