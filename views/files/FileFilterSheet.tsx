import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Chip} from '../../components/Chip';
import {Section} from '../../components/Section';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Sheet} from '../../components/sheets/Sheet';
import {FILE_KINDS, type FileKind} from '../../domain/files/records';
import {commonMessages} from '../../helpers/messages';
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
    <Sheet
      title={formatMessage(messages.filter)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={formatMessage(messages.clearFilters)}
            onPress={onClear}
          />
          <Button
            variant="primary"
            label={formatMessage(commonMessages.done)}
            onPress={onClose}
          />
        </ButtonRow>
      }>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
