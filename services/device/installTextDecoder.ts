// Expo installs a TextDecoder that accepts only UTF-8, and fontkit constructs another on import.
// Importing `expo` here makes its installation run before the replacement.
import 'expo';
import { LegacyTextDecoder } from './LegacyTextDecoder';

const Utf8TextDecoder = globalThis.TextDecoder;

// Called with `new`, which evaluates to the returned object. Expo's decoder is the faster one for UTF-8.
function createTextDecoder(label = 'utf-8', options?: TextDecoderOptions): Pick<TextDecoder, 'decode'> {
  const Decoder = /^utf-?8$/i.test(label) ? Utf8TextDecoder : LegacyTextDecoder;
  return new Decoder(label, options);
}

Object.assign(globalThis, { TextDecoder: createTextDecoder });
