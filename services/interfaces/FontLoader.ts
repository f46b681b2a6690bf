export type StampFontId = 'latin' | 'devanagari';

export interface FontLoader {
  /** Returns the bundled TrueType file that watermarks are drawn with. */
  loadFontBytes(fontId: StampFontId): Promise<Uint8Array>;
}
