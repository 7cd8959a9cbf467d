import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props {
  title: string;
  children: string;
  variant?: 'display' | 'heading';
}

/** A centred heading and the sentence that explains it. */
export function Headline({ title, children, variant = 'display' }: Props) {
  return (
    <View style={styles.headline}>
      <Text role="heading" variant={variant} centred>
        {title}
      </Text>
      <Text color="muted" centred>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { width: '100%', maxWidth: 320, alignSelf: 'center', gap: 6 },
});
