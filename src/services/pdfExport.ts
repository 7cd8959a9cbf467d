/** The ways in which a saved PDF leaves the app. Closing a system dialog is never an error. */
export interface PdfExport {
  print(path: string): Promise<void>;
  /** `fileName` is what the recipient sees: safe as a name on disk, with its `.pdf` ending. */
  share(path: string, fileName: string): Promise<void>;
  /** Only where the share sheet may offer no way to save, which is Android. */
  saveToFolder?(path: string, fileName: string): Promise<'saved' | 'cancelled'>;
}
