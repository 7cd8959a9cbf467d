import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { shared } from '@/styles/shared';
import { colors } from '@/styles/tokens';

import { CircleAlert, Info } from '../common/icons';
import { Text } from '../common/Text';

export interface Message {
  tone: 'error' | 'caution' | 'muted';
  text: string;
}

export function FieldMessage({ tone, text }: Message) {
  useAnnouncement(text);
  const ToneIcon = tone === 'muted' ? Info : CircleAlert;
  return (
    <View role="alert" accessible style={styles.message}>
      <View>
        <ToneIcon aria-hidden size={15} color={colors[tone]} />
      </View>
      <Text variant="small" color={tone} style={shared.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
