import throttle from 'es-toolkit/compat/throttle';
import { useState } from 'react';

import { useStores } from '@/hooks/useStores';
import { pdfFileName } from '@/model/pdfFileName';

import type { NoticeProps } from '../common/Notice';

// A system sheet may never report that it closed, so taps are ignored for a moment, not until then.
const DOUBLE_TAP_MS = 1000;

interface Export {
  run(): Promise<void>;
  failure: { message: string; detail: string };
}

/** A button's handler, which ignores a double tap and reports a failure. */
function useExportButton(report: (notice?: NoticeProps) => void, { run, failure }: Export) {
  const [unlessJustTapped] = useState(() =>
    throttle((start: () => void) => start(), DOUBLE_TAP_MS, { trailing: false }),
  );
  return () =>
    unlessJustTapped(() => {
      report(undefined);
      run().catch(() => report({ tone: 'error', ...failure }));
    });
}

/** Print, Share / Save and, where the device has it, Save to files. */
export function usePdfExport(path: string, title: string) {
  const { pdfExport } = useStores().services;
  const [notice, setNotice] = useState<NoticeProps>();
  const fileName = pdfFileName(title);

  const print = useExportButton(setNotice, {
    run: () => pdfExport.print(path),
    failure: { message: "Couldn't start printing", detail: 'Try again, or share the PDF.' },
  });
  const share = useExportButton(setNotice, {
    run: () => pdfExport.share(path, fileName),
    failure: { message: "Couldn't share the PDF", detail: 'Check that there is free storage.' },
  });
  const save = useExportButton(setNotice, {
    run: async () => {
      const result = await pdfExport.saveToFolder?.(path, fileName);
      if (result === 'saved') setNotice({ tone: 'done', message: 'Saved to the folder you chose' });
    },
    failure: { message: "Couldn't save to that folder", detail: 'Try another one.' },
  });

  return { notice, print, share, saveToFolder: pdfExport.saveToFolder && save };
}
