import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';

/** Decodes UTF-8 and the encodings above, which are those that fontkit and fast-png ask for. */
export { TextDecoder as LegacyTextDecoder } from '@kayahr/text-encoding/no-encodings';
