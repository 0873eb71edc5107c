import CloseOutlined from '@ant-design/icons-svg/es/asn/CloseOutlined';
import StarFilled from '@ant-design/icons-svg/es/asn/StarFilled';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SearchField} from '../../components/SearchField';
import type {FileFilter} from '../../domain/files/listEntries';
import {spacing} from '../../helpers/tokens';
import {messages} from './messages';

interface FilterBarProps {
  searchLabel: string;
  categories: string[];
  filter: FileFilter;
  onChange: (changes: Partial<FileFilter>) => void;
}

/** The search field, and the filters that are one tap away. */
export function FilterBar({
  searchLabel,
  categories,
  filter,
  onChange,
}: FilterBarProps) {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.bar}>
      <View style={styles.inset}>
        <SearchField
          label={searchLabel}
          value={filter.query}
          onChangeText={query => onChange({query})}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.inset}>
        {filter.kind && (
          <Chip
            isSelected
            icon={CloseOutlined}
            label={formatMessage(messages[`kind.${filter.kind}`])}
            onPress={() => onChange({kind: null})}
          />
        )}
        <Chip
          icon={StarFilled}
          label={formatMessage(messages.favorites)}
          isSelected={filter.isFavoritesOnly}
          onPress={() => onChange({isFavoritesOnly: !filter.isFavoritesOnly})}
        />
        {categories.map(category => (
          <Chip
            key={category}
            label={category}
            isSelected={category === filter.category}
            onPress={() =>
              onChange({
                category: category === filter.category ? null : category,
              })
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: spacing.xs, paddingTop: spacing.md},
  inset: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
