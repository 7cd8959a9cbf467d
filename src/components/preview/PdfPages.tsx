import { useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useStores } from '@/hooks/useStores';
import { shared } from '@/styles/shared';
import { colors, radius, space } from '@/styles/tokens';

import { Headline } from '../common/Headline';
import { FileX } from '../common/icons';
import { ScrollingBody } from '../common/ScrollingBody';
import { Text } from '../common/Text';

// The viewer can stay blank without reporting anything.
const LONGEST_LOAD_MS = 5000;

interface Props {
  path: string;
  /** The viewer has loaded this file, failed, or taken too long to wait for. */
  onDrawn(path: string): void;
}

/** The saved file itself, with a page indicator. */
export function PdfPages({ path, onDrawn }: Props) {
  const { PdfViewer } = useStores().services;
  const [pageCount, setPageCount] = useState(0);
  const [page, setPage] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const onError = useCallback(() => setHasFailed(true), []);
  const isOverdue = useHasElapsed(LONGEST_LOAD_MS);
  const isLoading = pageCount === 0 && !hasFailed && !isOverdue;

  useEffect(() => {
    if (!isLoading) onDrawn(path);
  }, [isLoading, onDrawn, path]);

  if (hasFailed) {
    return (
      <ScrollingBody style={shared.centred}>
        <FileX aria-hidden size={44} color={colors.muted} />
        <Headline variant="heading" title="Couldn't show the preview">
          The PDF is saved, and you can still print or share it.
        </Headline>
      </ScrollingBody>
    );
  }

  return (
    <View style={[shared.fill, shared.column]}>
      <PdfViewer path={path} onLoad={setPageCount} onPageChange={setPage} onError={onError} />
      {isLoading && (
        <ActivityIndicator
          aria-label="Loading the pages"
          size="large"
          color={colors.accent}
          style={StyleSheet.absoluteFill}
        />
      )}
      {pageCount > 0 && (
        <View aria-live="polite" style={styles.indicator}>
          <Text variant="label">
            Page {page} of {pageCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    right: space.l,
    bottom: 10,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.round,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
});
