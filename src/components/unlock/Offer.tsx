import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useUnlock } from '@/hooks/useStores';
import { counted } from '@/model/counted';
import type { Layout } from '@/model/grid';
import { FREE_PUZZLES } from '@/model/limits';
import { freePuzzlesLeft, type AppState } from '@/model/quota';
import { shared } from '@/styles/shared';

import { Headline } from '../common/Headline';
import { IconRow } from '../common/IconRow';
import { Ban, InfinitySign, WifiOff } from '../common/icons';
import { TileCrossword } from '../common/TileCrossword';

const PICTURE: Layout = {
  rows: 5,
  cols: 6,
  placements: [
    { word: 'UNLOCK', row: 1, col: 0, direction: 'across' },
    { word: 'FUN', row: 0, col: 0, direction: 'down' },
    { word: 'CLUE', row: 1, col: 4, direction: 'down' },
  ],
};
// On a shorter screen the picture would push Buy out of sight.
const PICTURE_FROM_HEIGHT = 780;

function pitchFor(state: AppState) {
  const left = freePuzzlesLeft(state);
  const standing =
    left > 0
      ? `You have ${counted(left, 'free puzzle')} left.`
      : `You’ve used your ${FREE_PUZZLES} free puzzles.`;
  return `${standing} Pay once and keep making them.`;
}

export function Offer() {
  const pitch = useUnlock(pitchFor);
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= PICTURE_FROM_HEIGHT && <TileCrossword layout={PICTURE} tileSide={32} />}
      <Headline title="Unlimited puzzles">{pitch}</Headline>
      <View style={[shared.card, styles.benefits]}>
        <IconRow icon={InfinitySign} title="As many puzzles as you like" />
        <IconRow icon={Ban} title="No subscription, no ads" />
        <IconRow icon={WifiOff} title="Works offline, no account" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 18, padding: 14, marginBottom: 'auto' },
});
