/** The saved PDFs. A path is a bare ASCII file name such as `<puzzle id>.pdf`, in the documents folder. */
export interface PdfFiles {
  /** Prints the HTML to a new file. A failure leaves no file behind. */
  write(path: string, html: string): Promise<void>;
  /** The paths of all saved PDFs. */
  list(): Promise<string[]>;
  /** A file that is already gone is not an error. */
  remove(path: string): Promise<void>;
}
