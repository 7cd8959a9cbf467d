import throttle from 'es-toolkit/compat/throttle';
import { useState } from 'react';

import { useStores } from '@/hooks/useStores';
import { pdfFileName } from '@/model/pdfFileName';

import type { NoticeProps } from '../common/Notice';

// A system sheet may never report that it closed, so taps are ignored for a moment, not until then.
const DOUBLE_TAP_MS = 1000;

type Action = () => Promise<unknown>;

/** Returns a function that starts an action, unless it has only just started one. */
const useSingleTap = () =>
  useState(() =>
    throttle((action: Action) => void action(), DOUBLE_TAP_MS, { trailing: false }),
  )[0];

/** Print, Share / Save and, where the device has it, Save to files. */
export function usePdfExport(path: string, title: string) {
  const { pdfExport } = useStores().services;
  const [notice, setNotice] = useState<NoticeProps>();
  const [tapPrint, tapShare, tapSave] = [useSingleTap(), useSingleTap(), useSingleTap()];
  const fileName = pdfFileName(title);

  const reporting = (action: Action, message: string, detail: string) => () => {
    setNotice(undefined);
    return action().catch(() => setNotice({ tone: 'error', message, detail }));
  };

  async function save() {
    const result = await pdfExport.saveToFolder?.(path, fileName);
    if (result === 'saved') setNotice({ tone: 'done', message: 'Saved to the folder you chose' });
  }

  return {
    notice,
    print: () =>
      tapPrint(
        reporting(
          () => pdfExport.print(path),
          "Couldn't start printing",
          'Try again, or share the PDF.',
        ),
      ),
    share: () =>
      tapShare(
        reporting(
          () => pdfExport.share(path, fileName),
          "Couldn't share the PDF",
          'Check that there is free storage.',
        ),
      ),
    saveToFolder:
      pdfExport.saveToFolder &&
      (() => tapSave(reporting(save, "Couldn't save to that folder", 'Try another one.'))),
  };
}
