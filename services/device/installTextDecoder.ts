// Expo installs a TextDecoder that accepts only UTF-8, and fontkit and fast-png construct others on import.
// Importing `expo` here makes its installation run before the replacement.
import 'expo';
import '@kayahr/text-encoding/encodings/macintosh';
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

Object.assign(globalThis, { TextDecoder });
