import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { HEADER_TEXT_SCALE, HeaderBar } from '@/components/common/HeaderBar';
import { Plus, Settings } from '@/components/common/icons';
import { Notice } from '@/components/common/Notice';
import { RoundButton } from '@/components/common/RoundButton';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { DeleteListDialog } from '@/components/puzzleList/DeleteListDialog';
import { FreePuzzleMeter } from '@/components/puzzleList/FreePuzzleMeter';
import { Mark } from '@/components/puzzleList/Mark';
import { PuzzleCard } from '@/components/puzzleList/PuzzleCard';
import { StorageNotices } from '@/components/puzzleList/StorageNotices';
import { SwipeToDelete } from '@/components/puzzleList/SwipeToDelete';
import { useShownLists } from '@/components/puzzleList/useShownLists';
import { Welcome } from '@/components/puzzleList/Welcome';
import { useStores } from '@/hooks/useStores';
import { loadSample, type ListEdit } from '@/model/listEdits';
import type { WordList } from '@/model/wordList';
import type { ScreenProps } from '@/navigation/routes';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';

export function PuzzleListScreen({ navigation }: ScreenProps<'PuzzleList'>) {
  const { lists, services } = useStores();
  const { shownLists, now } = useShownLists();
  const [deletion, setDeletion] = useState<{ list: WordList; slideBack(): void }>();
  const [hasDeleteFailed, setHasDeleteFailed] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + space.m;
  const isEmpty = shownLists.length === 0;

  function startList(firstEdit?: ListEdit) {
    // The second half of a double tap would start a second list.
    if (!navigation.isFocused()) return;
    const listId = lists.create();
    if (firstEdit) lists.edit(listId, firstEdit);
    navigation.navigate('Editor', { listId });
  }

  function askToDelete(list: WordList, slideBack: () => void) {
    services.haptics.tap();
    setHasDeleteFailed(false);
    setDeletion({ list, slideBack });
  }

  function answerDeletion(isConfirmed: boolean) {
    if (!deletion) return;
    setDeletion(undefined);
    if (!isConfirmed) return deletion.slideBack();
    lists.remove(deletion.list.id).catch(() => {
      deletion.slideBack();
      setHasDeleteFailed(true);
    });
  }

  return (
    <Screen>
      <HeaderBar>
        <Mark />
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          style={shared.fill}
        >
          Cluepress
        </Text>
        <RoundButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderBar>

      <FlatList
        data={shownLists}
        keyExtractor={({ id }) => id}
        windowSize={5}
        contentContainerStyle={[shared.column, styles.list]}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <StorageNotices />
            <FreePuzzleMeter />
            {!isEmpty && <SectionLabel>Your puzzles</SectionLabel>}
          </View>
        }
        ListEmptyComponent={<Welcome />}
        renderItem={({ item }) => (
          <SwipeToDelete
            onPress={() => navigation.navigate('Editor', { listId: item.id })}
            onAskToDelete={(slideBack) => askToDelete(item, slideBack)}
          >
            <PuzzleCard list={item} now={now} />
          </SwipeToDelete>
        )}
      />

      <View style={[shared.column, styles.actions, { paddingBottom }]}>
        {hasDeleteFailed && (
          <Notice
            tone="error"
            message="Couldn't delete the puzzle"
            detail="Swipe it to try again."
          />
        )}
        <Button label="New puzzle" icon={Plus} onPress={() => startList()} />
        {isEmpty && (
          <Button
            kind="second"
            label="Load sample"
            onPress={() => startList(loadSample(services.newId))}
          />
        )}
      </View>

      {deletion && (
        <DeleteListDialog
          list={deletion.list}
          onConfirm={() => answerDeletion(true)}
          onCancel={() => answerDeletion(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 10, padding: space.gutter },
  listHeader: { gap: space.gutter },
  actions: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.s },
});
