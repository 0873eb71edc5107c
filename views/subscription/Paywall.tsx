import {useCallback, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ScrollContent} from '../../components/ScrollContent';
import {LoadingState} from '../../components/states/LoadingState';
import {Text} from '../../components/Text';
import {getYearlySavingPercent} from '../../domain/subscription/products';
import {commonMessages} from '../../helpers/messages';
import {useIsScreenVisible, useNavigation} from '../../helpers/navigation';
import {useIsLargeText} from '../../helpers/theme';
import {READABLE_WIDTH, spacing} from '../../helpers/tokens';
import {useEntitlementSummary} from '../../helpers/useEntitlementSummary';
import {useLoadedValue} from '../../helpers/useLoadedValue';
import {useTopBar} from '../../helpers/useTopBar';
import {useAppDispatch} from '../../store/hooks';
import {loadProducts} from '../../store/subscription/thunks';
import {Benefits} from './Benefits';
import {messages} from './messages';
import {formatPrice, PlanOption} from './PlanOption';
import {PurchaseTerms} from './PurchaseTerms';
import {RigDrawing} from './RigDrawing';
import {StoreNotice} from './StoreNotice';
import {useStoreRequests} from './useStoreRequests';

/** In a shorter window the drawing would push the prices out of view. */
const DRAWING_MIN_WINDOW_HEIGHT = 740;

export function Paywall() {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {closeScreen} = useNavigation();
  const isVisible = useIsScreenVisible();
  const {height} = useWindowDimensions();
  // Large text puts the benefits last, so that the plans stay in view.
  const isLargeText = useIsLargeText();
  const {status, label} = useEntitlementSummary();
  const {runningKind, notice, startPurchase, startRestore} = useStoreRequests();
  const {
    value: products = [],
    state,
    reload,
  } = useLoadedValue(useCallback(() => dispatch(loadProducts()), [dispatch]));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedProduct = products.at(selectedIndex);

  useTopBar({
    title: formatMessage(messages.paywallTitle),
    leftButton: {
      icon: 'close',
      label: formatMessage(commonMessages.close),
      onPress: closeScreen,
    },
  });

  useEffect(() => {
    if (status === 'active' && isVisible) {
      closeScreen();
    }
  }, [closeScreen, isVisible, status]);

  return (
    <>
      <ScrollContent>
        <View style={styles.header}>
          {height >= DRAWING_MIN_WINDOW_HEIGHT && <RigDrawing />}
          <Text role="heading" variant="title" style={styles.centered}>
            {formatMessage(messages.headline)}
          </Text>
          <Text variant="paragraph" color="textMuted" style={styles.centered}>
            {status === 'expired' ? formatMessage(messages.expiredLead) : label}
          </Text>
        </View>
        {!isLargeText && <Benefits />}
        {state.kind === 'running' && (
          <LoadingState message={formatMessage(messages.loadingPrices)} />
        )}
        {state.kind === 'failed' && (
          <StoreNotice kind="unreachable" onRetry={reload} />
        )}
        <View
          role="radiogroup"
          aria-label={formatMessage(messages.plan)}
          style={styles.plans}>
          {products.map((product, index) => (
            <PlanOption
              key={product.id}
              product={product}
              yearlySavingPercent={getYearlySavingPercent(products)}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <PurchaseTerms
          isRestoring={runningKind === 'restore'}
          onRestore={startRestore}
        />
        {isLargeText && <Benefits />}
      </ScrollContent>
      {notice && (
        <View style={styles.notice}>
          <StoreNotice kind={notice} />
        </View>
      )}
      <BottomBar>
        <Button
          variant="primary"
          label={
            selectedProduct
              ? formatMessage(messages.subscribeFor, {
                  price: formatPrice(selectedProduct),
                })
              : formatMessage(messages.subscribe)
          }
          isDisabled={!selectedProduct}
          isBusy={runningKind === 'purchase'}
          onPress={() => selectedProduct && startPurchase(selectedProduct.id)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: spacing.xs},
  centered: {textAlign: 'center'},
  plans: {gap: spacing.sm},
  notice: {
    width: '100%',
    maxWidth: READABLE_WIDTH + 2 * spacing.lg,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
