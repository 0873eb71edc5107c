import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  getBillingPeriod,
  type Product,
} from '../../domain/subscription/products';
import {intl} from '../../helpers/intl';
import {createThemedStyles} from '../../helpers/theme';
import {CORNER_RADIUS, PILL_RADIUS, spacing} from '../../helpers/tokens';
import {messages} from './messages';

interface PlanOptionProps {
  product: Product;
  yearlySavingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function formatPrice({id, displayPrice}: Product): string {
  return intl.formatMessage(messages[`${getBillingPeriod(id)}.price`], {
    price: displayPrice,
  });
}

export function PlanOption({
  product,
  yearlySavingPercent,
  isSelected,
  onPress,
}: PlanOptionProps) {
  const {formatMessage} = useIntl();
  const styles = useThemedStyles();
  const period = getBillingPeriod(product.id);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.name}>
        <Text variant="rowTitle">{formatMessage(messages[period])}</Text>
        {period === 'yearly' && yearlySavingPercent > 0 && (
          <Badge
            tone="success"
            label={formatMessage(messages.saving, {
              percent: yearlySavingPercent,
            })}
          />
        )}
      </View>
      <Text variant="rowTitle" style={styles.price}>
        {formatPrice(product)}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(colors => ({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: {borderColor: colors.accent},
  radio: {
    width: 22,
    height: 22,
    borderRadius: PILL_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selectedRadio: {borderWidth: 7, borderColor: colors.accent},
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: {maxWidth: '45%', textAlign: 'right'},
}));
