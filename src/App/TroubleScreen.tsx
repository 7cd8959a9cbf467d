import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Headline } from '@/components/common/Headline';
import { Screen } from '@/components/common/Screen';
import { ScrollingBody } from '@/components/common/ScrollingBody';
import { TileCrossword } from '@/components/common/TileCrossword';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Layout } from '@/model/grid';

const PICTURE: Layout = {
  rows: 2,
  cols: 4,
  placements: [
    { word: 'OOPS', row: 0, col: 0, direction: 'across' },
    { word: 'OH', row: 0, col: 1, direction: 'down' },
  ],
};

interface Props {
  title: string;
  children: string;
  actionLabel: string;
  onAction(): void;
}

/** For when the app cannot show its screens, with the one way forward. */
export function TroubleScreen({ title, children, actionLabel, onAction }: Props) {
  useAnnouncement(title);
  return (
    <Screen>
      <ScrollingBody>
        <View style={styles.message}>
          <TileCrossword layout={PICTURE} tileSide={49} />
          <Headline title={title}>{children}</Headline>
        </View>
        <Button label={actionLabel} onPress={onAction} />
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', gap: 36 },
});
