import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {FilterSheet} from '../../components/sheets/FilterSheet';
import {FILE_KINDS, type FileKind} from '../../domain/files/records';
import {spacing} from '../../helpers/tokens';
import {filesStateChanged} from '../../store/files/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const SORT_ORDERS = ['name', 'newest', 'largest'] as const;

interface FileFilterSheetProps {
  kind: FileKind | null;
  onKindChange: (kind: FileKind | null) => void;
  onClear: () => void;
  onClose: () => void;
}

export function FileFilterSheet({
  kind,
  onKindChange,
  onClear,
  onClose,
}: FileFilterSheetProps) {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector(state => state.files.sortOrder);
  return (
    <FilterSheet
      title={formatMessage(messages.filter)}
      onClose={onClose}
      onClear={onClear}>
      <Section title={formatMessage(messages.sortBy)}>
        <SegmentedControl
          label={formatMessage(messages.sortBy)}
          options={SORT_ORDERS.map(value => ({
            value,
            label: formatMessage(messages[`sort.${value}`]),
          }))}
          value={sortOrder}
          onChange={value => dispatch(filesStateChanged({sortOrder: value}))}
        />
      </Section>
      <Section title={formatMessage(messages.type)}>
        <View style={styles.chips}>
          {[null, ...FILE_KINDS].map(value => (
            <Chip
              key={String(value)}
              label={formatMessage(
                value ? messages[`kind.${value}`] : messages.all,
              )}
              isSelected={value === kind}
              onPress={() => onKindChange(value)}
            />
          ))}
        </View>
      </Section>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
