import { useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { EditorBar } from '@/components/editor/EditorBar';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { EntryList } from '@/components/editor/EntryList';
import { createRowScroller } from '@/components/editor/rowScroller';
import { useMakePuzzle } from '@/components/editor/useMakePuzzle';
import { useRowActions } from '@/components/editor/useRowActions';
import { useResetMakerOnLeave } from '@/hooks/useResetMakerOnLeave';
import { useStores } from '@/hooks/useStores';
import type { ScreenProps } from '@/navigation/routes';
import { shared } from '@/styles/shared';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { listId } = route.params;
  const { lists } = useStores();
  const [scroller] = useState(createRowScroller);
  const rows = useRowActions(listId);
  const makePuzzle = useMakePuzzle(listId, navigation, scroller);
  // The keyboard may cover the strip that the bar keeps free for the home indicator.
  const keyboardOffset = -useSafeAreaInsets().bottom;

  useResetMakerOnLeave();
  useEffect(() => navigation.addListener('beforeRemove', lists.saveNow), [navigation, lists]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={shared.fill}
    >
      <Screen>
        <EditorHeader listId={listId} />
        <EntryList
          listId={listId}
          scroller={scroller}
          addedId={rows.addedId}
          onDelete={rows.remove}
        />
        <EditorBar listId={listId} rows={rows} onMakePuzzle={makePuzzle} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
