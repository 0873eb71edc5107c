import CloseCircleFilled from '@ant-design/icons-svg/es/asn/CloseCircleFilled';
import SearchOutlined from '@ant-design/icons-svg/es/asn/SearchOutlined';
import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';
import {createThemedStyles} from '../helpers/theme';
import {CORNER_RADIUS, MIN_TOUCH_SIZE, spacing} from '../helpers/tokens';
import {useDraftText} from './forms/useDraftText';
import {useInputColors} from './forms/useInputColors';
import {IconButton} from './IconButton';
import {Icon} from './icons/Icon';
import {messages} from './messages';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps) {
  const {formatMessage} = useIntl();
  const colorProps = useInputColors();
  const styles = useThemedStyles();
  const draftProps = useDraftText(value, onChangeText);
  return (
    <View style={styles.field}>
      <Icon icon={SearchOutlined} size={18} color="textMuted" />
      <TextInput
        {...colorProps}
        {...draftProps}
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CloseCircleFilled}
          color="textMuted"
          label={formatMessage(messages.clearSearch)}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

/** A search field above a full-width list. */
export function SearchBar(props: SearchFieldProps) {
  return (
    <View style={useThemedStyles().bar}>
      <SearchField {...props} />
    </View>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
