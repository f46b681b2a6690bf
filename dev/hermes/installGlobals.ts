import { TextEncoder } from '@kayahr/text-encoding/no-encodings';
import { LegacyTextDecoder } from '@/services/device/LegacyTextDecoder';

// The phone's Hermes has a native TextEncoder; the older command-line release does not.
Object.assign(globalThis, { TextDecoder: LegacyTextDecoder, TextEncoder });
