import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { usePurchaseCall } from '@/hooks/usePurchaseCall';
import { shared } from '@/styles/shared';
import { colors, space, typography } from '@/styles/tokens';

import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { PurchaseNotice } from './PurchaseNotice';
import { usePrice } from './usePrice';

/** The price, Buy and Restore purchase. */
export function Checkout() {
  const { price, askAgain } = usePrice();
  const { call, waitingFor, outcome } = usePurchaseCall();
  const goBack = useGoBack();
  const isUnavailable = price.status === 'unavailable';

  async function buy() {
    if ((await call('buy')) === 'cancelled') goBack();
  }

  return (
    <View style={styles.checkout}>
      {!(isUnavailable && outcome === 'offline') && <PurchaseNotice outcome={outcome} />}
      {isUnavailable && (
        <PurchaseNotice outcome="offline" action={{ label: 'Try again', onPress: askAgain }} />
      )}
      {price.status === 'loading' && (
        <View style={styles.price}>
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text color="muted" style={shared.shrink}>
            Getting the price…
          </Text>
        </View>
      )}
      {price.status === 'known' && (
        <View accessible style={[styles.price, styles.knownPrice]}>
          <Text variant="display">{price.label}</Text>
          <Text color="muted">one-time purchase</Text>
        </View>
      )}
      <Button
        label={waitingFor === 'buy' ? 'Waiting for the store…' : 'Buy'}
        busy={waitingFor === 'buy'}
        disabled={price.status !== 'known' || waitingFor === 'restore'}
        onPress={buy}
      />
      <Button
        kind="link"
        label="Restore purchase"
        busy={waitingFor === 'restore'}
        disabled={waitingFor === 'buy'}
        onPress={() => call('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.s },
  price: {
    minHeight: typography.display.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.s,
  },
  knownPrice: { flexWrap: 'wrap', alignItems: 'baseline' },
});
