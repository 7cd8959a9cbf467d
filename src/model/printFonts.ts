/** The two weights of Inter that the printed page embeds, as base64 TrueType files. */
export interface PrintFonts {
  regular: string;
  semibold: string;
}
