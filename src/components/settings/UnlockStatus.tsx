import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { usePurchaseCall } from '@/hooks/usePurchaseCall';
import { useUnlock } from '@/hooks/useStores';
import { freePuzzlesLabel } from '@/model/quota';
import type { ScreenProps } from '@/navigation/routes';

import { Button } from '../common/Button';
import { IconRow } from '../common/IconRow';
import { Lock, LockOpen } from '../common/icons';
import { PurchaseNotice } from '../unlock/PurchaseNotice';

export function UnlockStatus() {
  const navigation = useNavigation<ScreenProps<'Settings'>['navigation']>();
  const state = useUnlock((whole) => whole);
  const { call, waitingFor, outcome } = usePurchaseCall();
  return (
    <>
      {state.unlocked ? (
        <IconRow icon={LockOpen} title="Unlocked" detail="Make as many puzzles as you like" />
      ) : (
        <>
          <IconRow icon={Lock} title="Free version" detail={freePuzzlesLabel(state)} />
          <Button label="Unlock unlimited puzzles" onPress={() => navigation.navigate('Unlock')} />
        </>
      )}
      <Button
        kind="link"
        label="Restore purchase"
        busy={waitingFor === 'restore'}
        onPress={() => call('restore')}
        style={styles.restore}
      />
      <PurchaseNotice outcome={outcome} />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target brings space of its own.
  restore: { marginVertical: -6 },
});
