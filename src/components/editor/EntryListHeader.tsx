import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useList, useStores } from '@/hooks/useStores';
import { MAX_TITLE_LENGTH, MAX_WORDS } from '@/model/limits';
import { loadSample, setTitle } from '@/model/listEdits';
import { errorsOf } from '@/model/validation';
import { filledEntries } from '@/model/wordList';
import { space } from '@/styles/tokens';

import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { SectionLabel } from '../common/SectionLabel';
import { TextField } from './TextField';
import { useShownError } from './useShownError';

/** The title, the word count and Load sample. */
export function EntryListHeader({ listId, onTitleDone }: { listId: string; onTitleDone(): void }) {
  const { lists, services } = useStores();
  const { title, error, wordCount } = useList(listId, (list) => ({
    title: list.title,
    error: errorsOf(list)?.title,
    wordCount: filledEntries(list).length,
  }));
  const titleError = useShownError(error, title);
  const [isAsking, setIsAsking] = useState(false);

  function replaceWithSample() {
    setIsAsking(false);
    lists.edit(listId, loadSample(services.newId));
  }

  function offerSample() {
    Keyboard.dismiss();
    if (wordCount > 0) setIsAsking(true);
    else replaceWithSample();
  }

  return (
    <View style={styles.header}>
      <SectionLabel>Title (optional)</SectionLabel>
      <TextField
        label="Title"
        placeholder="Printed at the top of the page"
        value={title}
        error={titleError}
        limit={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => lists.edit(listId, setTitle(text))}
        onSubmitEditing={onTitleDone}
      />
      <View style={styles.wordsHeading}>
        <SectionLabel>{`Words · ${wordCount} of ${MAX_WORDS}`}</SectionLabel>
        <Button kind="link" label="Load sample" onPress={offerSample} />
      </View>
      {isAsking && (
        <ConfirmDialog
          question="Replace current words?"
          consequence="The sample will take the place of the words and clues in this list."
          confirmLabel="Replace"
          onConfirm={replaceWithSample}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.s },
  wordsHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The link's touch target brings space of its own.
    marginTop: -space.xs,
  },
});
