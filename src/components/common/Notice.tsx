import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { shared } from '@/styles/shared';
import { colors, faded, space } from '@/styles/tokens';

import { Button } from './Button';
import { CircleAlert, CircleCheck, Info, type Icon } from './icons';
import { Text } from './Text';

const TONE_ICONS = { error: CircleAlert, caution: CircleAlert, done: CircleCheck, accent: Info };

export interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  message: string;
  detail?: string;
  icon?: Icon;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, message, detail, icon, action }: NoticeProps) {
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  const ToneIcon = icon ?? TONE_ICONS[tone];
  const color = colors[tone];
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: faded(color, 0.1), borderColor: faded(color, 0.45) },
      ]}
    >
      <View role="alert" accessible style={styles.statement}>
        <ToneIcon aria-hidden size={20} color={color} />
        <View style={shared.fill}>
          <Text variant="smallStrong">{message}</Text>
          {detail !== undefined && <Text variant="small">{detail}</Text>}
        </View>
      </View>
      {action && <Button kind="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: 12,
  },
  statement: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: space.m,
  },
});
