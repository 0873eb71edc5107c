import SwapOutlined from '@ant-design/icons-svg/es/asn/SwapOutlined';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Columns} from '../../../components/Columns';
import {TextField} from '../../../components/forms/TextField';
import {ScrollContent} from '../../../components/ScrollContent';
import {StateView} from '../../../components/states/StateView';
import {useTopBar} from '../../../helpers/useTopBar';
import type {ScreenProps} from '../../../services/screens';
import {selectProfile} from '../../../store/calculators/selectors';
import {useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {ProfileField} from '../profiles/ProfileField';
import {useUnits} from '../useUnits';
import {ComparisonResult} from './ComparisonResult';

export function ProfileComparison({
  profileId,
}: ScreenProps['ProfileComparison']) {
  const {formatMessage} = useIntl();
  const units = useUnits();
  const [firstId, setFirstId] = useState(profileId);
  const [secondId, setSecondId] = useState<string>();
  const [distanceText, setDistanceText] = useState(
    useAppSelector(state => state.calculators.solver.distanceText),
  );
  const first = useAppSelector(state => selectProfile(state, firstId));
  const second = useAppSelector(state => selectProfile(state, secondId));
  const distance = units.readDistanceField(distanceText);
  const placeholder = formatMessage(messages.chooseFixture);
  useTopBar({title: formatMessage(messages.compare)});

  return (
    <ScrollContent isFullWidth>
      <Columns
        first={
          <ProfileField
            label={formatMessage(messages.firstFixture)}
            placeholder={placeholder}
            profile={first}
            onChange={setFirstId}
          />
        }
        second={
          <ProfileField
            label={formatMessage(messages.secondFixture)}
            placeholder={placeholder}
            profile={second}
            onChange={setSecondId}
          />
        }
      />
      <TextField
        {...units.distanceInputProps}
        label={formatMessage(messages.throwDistance)}
        selectTextOnFocus
        value={distanceText}
        error={distance.error}
        onChangeText={setDistanceText}
      />
      {first && second ? (
        distance.value !== null && (
          <ComparisonResult
            profiles={[first, second]}
            distanceMeters={distance.value}
          />
        )
      ) : (
        <StateView
          icon={SwapOutlined}
          title={formatMessage(messages.compareEmptyTitle)}
          message={formatMessage(messages.compareEmptyMessage)}
        />
      )}
    </ScrollContent>
  );
}
