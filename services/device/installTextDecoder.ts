// Expo installs a TextDecoder that accepts only UTF-8, and fontkit and fast-png construct others on import.
// Importing `expo` here makes its installation run before the replacement.
import 'expo';
import { LegacyTextDecoder } from './LegacyTextDecoder';

Object.assign(globalThis, { TextDecoder: LegacyTextDecoder });
