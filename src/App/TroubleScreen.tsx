import { Button } from '@/components/common/Button';
import { Poster } from '@/components/common/Poster';
import { Screen } from '@/components/common/Screen';
import { ScrollingBody } from '@/components/common/ScrollingBody';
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
        <Poster picture={PICTURE} title={title}>
          {children}
        </Poster>
        <Button label={actionLabel} onPress={onAction} />
      </ScrollingBody>
    </Screen>
  );
}
