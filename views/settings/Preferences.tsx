import {useIntl} from 'react-intl';
import type {Option} from '../../components/Option';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
  type Settings,
} from '../../store/settings';
import {messages} from './messages';

interface PreferenceProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  hint?: string;
  options: Option<Settings[Name]>[];
}

function Preference<Name extends keyof Settings>({
  name,
  label,
  hint,
  options,
}: PreferenceProps<Name>) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <Section title={label} footer={hint}>
      <SegmentedControl
        label={label}
        options={options}
        value={settings[name]}
        onChange={value => dispatch(settingsChanged({[name]: value}))}
      />
    </Section>
  );
}

export function Preferences() {
  const {formatMessage} = useIntl();

  const getLabel = (key: keyof typeof messages) => formatMessage(messages[key]);

  function createOptions<Value extends keyof typeof messages>(
    ...values: Value[]
  ): Option<Value>[] {
    return values.map(value => ({
      value,
      label: getLabel(value),
    }));
  }

  return (
    <>
      <Preference
        name="theme"
        label={formatMessage(messages.theme)}
        options={createOptions('dark', 'light', 'automatic')}
      />
      <Preference
        name="lengthUnit"
        label={formatMessage(messages.units)}
        options={createOptions('meters', 'feet')}
      />
      <Preference
        name="levelDisplay"
        label={formatMessage(messages.levelDisplay)}
        options={createOptions('decimal', 'percent')}
      />
      <Preference
        name="firstArtNetUniverse"
        label={formatMessage(messages.artNetNumbering)}
        hint={formatMessage(messages.artNetNumberingHint)}
        options={([0, 1] as const).map(universe => ({
          value: universe,
          label: formatMessage(messages.artNetUniverse, {universe}),
        }))}
      />
    </>
  );
}
