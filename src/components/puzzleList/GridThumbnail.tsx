import { partition } from 'es-toolkit/array/partition';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { squaresOf, type Layout, type Square } from '@/model/grid';
import { shared } from '@/styles/shared';
import { colors, radius } from '@/styles/tokens';

import { Pencil } from '../common/icons';

const GRID_SIDE = 60;

/** All squares of one colour as a single path, whose stroke rounds their corners. */
function Dots({ squares, color }: { squares: Square[]; color: string }) {
  const outline = squares.map(({ row, col }) => `M${col + 0.25} ${row + 0.25}h.5v.5h-.5z`).join('');
  return <Path d={outline} fill={color} stroke={color} strokeWidth={0.34} strokeLinejoin="round" />;
}

function MiniGrid({ layout }: { layout: Layout }) {
  const [crossings, others] = partition(squaresOf(layout), ({ isCrossing }) => isCrossing);
  return (
    <Svg width={GRID_SIDE} height={GRID_SIDE} viewBox={`0 0 ${layout.cols} ${layout.rows}`}>
      <Dots squares={others} color={colors.accent} />
      <Dots squares={crossings} color={colors.pink} />
    </Svg>
  );
}

export function GridThumbnail({ layout }: { layout: Layout | null }) {
  return (
    <View aria-hidden style={[shared.centred, styles.frame, !layout && styles.unmade]}>
      {layout ? <MiniGrid layout={layout} /> : <Pencil size={20} color={colors.muted} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 72, height: 72, borderRadius: radius.field, backgroundColor: colors.field },
  unmade: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldEdge },
});
