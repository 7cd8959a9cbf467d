import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/tokens';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Headline } from './Headline';

interface Props {
  question: string;
  consequence: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that a person typed is thrown away. */
export function ConfirmDialog({ question, consequence, confirmLabel, onConfirm, onCancel }: Props) {
  return (
    <Dialog label={question} onClose={onCancel}>
      <Headline variant="heading" title={question}>
        {consequence}
      </Headline>
      <View style={styles.buttons}>
        <Button kind="second" label="Cancel" onPress={onCancel} />
        <Button kind="destructive" label={confirmLabel} onPress={onConfirm} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Cancel is first to take focus, and drawn last.
  buttons: { flexDirection: 'column-reverse', gap: space.s, marginTop: space.xs },
});
