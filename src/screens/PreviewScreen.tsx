import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, ButtonRow } from '@/components/common/ActionBar';
import { Button } from '@/components/common/Button';
import { Hint } from '@/components/common/Hint';
import { FolderDown, Pencil, Printer, Share, Shuffle } from '@/components/common/icons';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { TitledHeader } from '@/components/common/TitledHeader';
import { SetbackNotice } from '@/components/making/SetbackNotice';
import { PdfPages } from '@/components/preview/PdfPages';
import { usePdfExport } from '@/components/preview/usePdfExport';
import { useGoBack } from '@/hooks/useGoBack';
import { useResetMakerOnLeave } from '@/hooks/useResetMakerOnLeave';
import { useList, useStores } from '@/hooks/useStores';
import { displayTitle } from '@/model/wordList';
import type { ScreenProps } from '@/navigation/routes';

export function PreviewScreen({ route }: ScreenProps<'Preview'>) {
  const { listId } = route.params;
  const { maker } = useStores();
  const list = useList(listId, (whole) => whole);
  // Preview opens only on a list that has just been made.
  const { pdfPath } = list.puzzle!;
  const { print, share, saveToFolder, notice } = usePdfExport(pdfPath, list.title);
  const [drawnPath, setDrawnPath] = useState<string>();
  const goBack = useGoBack();
  const regenerate = () => void maker.regenerate(listId);

  useResetMakerOnLeave();

  return (
    <Screen>
      <TitledHeader title="Preview" subtitle={displayTitle(list)} />
      <PdfPages key={pdfPath} path={pdfPath} onDrawn={setDrawnPath} />
      <ActionBar>
        {notice && <Notice {...notice} />}
        <SetbackNotice listId={listId} onRetry={regenerate} />
        <Hint>Page 2 is the answer key. Print single-sided.</Hint>
        <ButtonRow>
          <Button label="Print" icon={Printer} onPress={print} style={styles.print} />
          <Button
            kind="second"
            label="Share / Save"
            icon={Share}
            onPress={share}
            style={styles.half}
          />
        </ButtonRow>
        <ButtonRow>
          <Button
            kind="link"
            label="Regenerate"
            icon={Shuffle}
            // Android's viewer can crash if its file is replaced while it is still drawing.
            disabled={drawnPath !== pdfPath}
            onPress={regenerate}
            style={styles.half}
          />
          <Button
            kind="link"
            label="Edit words"
            icon={Pencil}
            onPress={goBack}
            style={styles.half}
          />
          {saveToFolder && (
            <Button
              kind="link"
              label="Save to files"
              icon={FolderDown}
              onPress={saveToFolder}
              style={styles.half}
            />
          )}
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The shorter label gets a head start, so that the two buttons come out about even.
  print: { flexGrow: 1, flexBasis: '42%' },
  half: { flexGrow: 1, minWidth: '42%' },
});
