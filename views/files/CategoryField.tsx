import union from 'lodash-es/union';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/forms/TextField';
import {spacing} from '../../helpers/tokens';
import {selectCategories} from '../../store/files/selectors';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const MAX_CATEGORY_LENGTH = 40;
const SUGGESTED_CATEGORY_IDS = [
  'manuals',
  'plots',
  'patchSheets',
  'networkDiagrams',
] as const;

/** Free text, with the usual categories and those in use one tap away. */
export function CategoryField({
  value,
  onChange,
}: {
  value: string;
  onChange: (category: string) => void;
}) {
  const {formatMessage} = useIntl();
  const categories = union(
    SUGGESTED_CATEGORY_IDS.map(id => formatMessage(messages[`category.${id}`])),
    useAppSelector(selectCategories),
  );
  return (
    <View style={styles.field}>
      <TextField
        label={formatMessage(messages.category)}
        placeholder={formatMessage(messages.optional)}
        maxLength={MAX_CATEGORY_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      <View style={styles.chips}>
        {categories.map(category => (
          <Chip
            key={category}
            label={category}
            isSelected={category === value}
            onPress={() => onChange(category === value ? '' : category)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
