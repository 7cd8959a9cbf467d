import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useList, useStores } from '@/hooks/useStores';
import { MAX_WORDS } from '@/model/limits';
import { moveEntry } from '@/model/listEdits';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

import { CostNote } from './CostNote';
import { EntryListHeader } from './EntryListHeader';
import { EntryRow } from './EntryRow';
import type { RowScroller } from './rowScroller';

// The drag gesture covers the whole list, so it must leave short moves to scrolling and typing.
const DRAG_AFTER_DISTANCE = 20;

interface Props {
  listId: string;
  scroller: RowScroller;
  addedId?: string;
  onDelete(entryId: string): void;
}

export function EntryList({ listId, scroller, addedId, onDelete }: Props) {
  const { lists, services } = useStores();
  const entryIds = useList(listId, ({ entries }) => entries.map(({ id }) => id));
  const [isDragging, setIsDragging] = useState(false);
  const viewport = useRef<View>(null);
  const list = useRef<FlatList<string>>(null);

  useEffect(() => {
    scroller.attachList({
      viewport: viewport.current,
      // An animation still under way would spoil the next measurement.
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
    });
  }, [scroller]);

  return (
    <View ref={viewport} onLayout={scroller.showFollowed} style={shared.fill}>
      <DraggableFlatList
        ref={list}
        role="form"
        data={entryIds}
        keyExtractor={(id) => id}
        renderItem={({ item, drag, isActive }) => (
          <EntryRow
            listId={listId}
            entryId={item}
            isDragged={isActive}
            autoFocus={item === addedId}
            scroller={scroller}
            onDrag={drag}
            onDelete={onDelete}
          />
        )}
        ListHeaderComponent={
          <EntryListHeader listId={listId} onTitleDone={() => scroller.focusWord(entryIds[0])} />
        }
        ListFooterComponent={<CostNote listId={listId} place="footer" />}
        // Every row stays mounted, so that any of them can be focused or scrolled to.
        initialNumToRender={MAX_WORDS}
        keyboardShouldPersistTaps="handled"
        // Otherwise the next change in height would jump back to the row that was scrolled away.
        onScrollBeginDrag={Keyboard.dismiss}
        containerStyle={shared.fill}
        style={shared.fill}
        contentContainerStyle={[shared.column, styles.content]}
        onContentSizeChange={scroller.showFollowed}
        onScrollOffsetChange={scroller.trackOffset}
        activationDistance={DRAG_AFTER_DISTANCE}
        // Reaches the scroll gesture, which would otherwise win over the drag.
        {...{ enabled: !isDragging }}
        onDragBegin={() => {
          services.haptics.tap();
          setIsDragging(true);
        }}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          if (from !== to) lists.edit(listId, moveEntry(from, to));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingBottom: space.s },
});
