import {useIntl} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {Text} from '../../../components/Text';
import type {Profile} from '../../../domain/photometrics/profiles';
import {useNavigation} from '../../../helpers/navigation';
import {profileChosen} from '../../../store/calculators/slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectRecord} from '../../../store/records/selectors';
import {messages} from '../messages';
import {OutputProperties} from './OutputProperties';
import {OwnProfileActions} from './OwnProfileActions';
import {SourceSection} from './SourceSection';

const ORIGIN_TONES = {
  manufacturer: 'success',
  unchecked: 'warning',
  fixture: 'warning',
  meter: 'data',
  ies: 'data',
} as const;

interface ProfileSheetProps {
  profile: Profile;
  onChosen: () => void;
  onClose: () => void;
}

export function ProfileSheet({profile, onChosen, onClose}: ProfileSheetProps) {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const dispatch = useAppDispatch();
  const record = useAppSelector(state =>
    selectRecord(state, 'photometricProfiles', profile.id),
  );

  function compareProfile() {
    onClose();
    openScreen('ProfileComparison', {profileId: profile.id});
  }

  function chooseProfile() {
    dispatch(profileChosen(profile.id));
    onChosen();
  }

  return (
    <Sheet
      title={profile.name}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={formatMessage(messages.compare)}
            onPress={compareProfile}
          />
          <Button
            variant="primary"
            label={formatMessage(messages.useInSolver)}
            onPress={chooseProfile}
          />
        </ButtonRow>
      }>
      {profile.detail ? <Text color="textMuted">{profile.detail}</Text> : null}
      <Banner
        tone={ORIGIN_TONES[profile.origin]}
        message={formatMessage(messages[`origin.${profile.origin}`])}
      />
      {profile.caveats?.map(caveat => (
        <Banner
          key={caveat}
          tone="warning"
          message={formatMessage(messages[caveat])}
        />
      ))}
      <OutputProperties output={profile.output} />
      <SourceSection profile={profile} />
      {record && <OwnProfileActions record={record} onDeleted={onClose} />}
    </Sheet>
  );
}
