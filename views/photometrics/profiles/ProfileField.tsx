import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {PickerField} from '../../../components/forms/SelectField';
import {Sheet} from '../../../components/sheets/Sheet';
import {
  getProfileTitle,
  type Profile,
} from '../../../domain/photometrics/profiles';
import {messages} from '../messages';
import {ProfileList} from './ProfileList';

interface ProfileFieldProps {
  label: string;
  placeholder: string;
  hint?: string;
  profile: Profile | undefined;
  onChange: (profileId: string) => void;
  /** Offers typed figures in place of the chosen profile. */
  onClear?: () => void;
}

export function ProfileField({
  profile,
  onChange,
  onClear,
  ...fieldProps
}: ProfileFieldProps) {
  const {formatMessage} = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const clearButton = onClear && profile && (
    <Button
      label={formatMessage(messages.typeFigures)}
      onPress={() => {
        setIsOpen(false);
        onClear();
      }}
    />
  );
  return (
    <>
      <PickerField
        {...fieldProps}
        text={profile && getProfileTitle(profile)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          isFullHeight
          title={formatMessage(messages.chooseFixture)}
          footer={clearButton}
          onClose={() => setIsOpen(false)}>
          <ProfileList
            selectedId={profile?.id}
            onPress={profileId => {
              setIsOpen(false);
              onChange(profileId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
