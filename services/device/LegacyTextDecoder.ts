import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';

/** Decodes the encodings above, which are those that fontkit asks for. */
export { TextDecoder as LegacyTextDecoder } from '@kayahr/text-encoding/no-encodings';
