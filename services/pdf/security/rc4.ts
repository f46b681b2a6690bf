import type { ChunkCipher } from './ChunkCipher';

const STATE_SIZE = 256;
const IDENTITY_STATE = Uint8Array.from({ length: STATE_SIZE }, (_, index) => index);

function scheduleKey(key: Uint8Array): Uint8Array {
  const state = IDENTITY_STATE.slice();
  for (let index = 0, swapIndex = 0; index < STATE_SIZE; index += 1) {
    const value = state[index] ?? 0;
    swapIndex = (swapIndex + value + (key[index % key.length] ?? 0)) & 0xff;
    state[index] = state[swapIndex] ?? 0;
    state[swapIndex] = value;
  }
  return state;
}

/** RC4 is only read, never written. The phone's OpenSSL does not load the provider that implements it. */
export function createRc4Cipher(key: Uint8Array): ChunkCipher {
  const state = scheduleKey(key);
  let savedIndexes: [number, number] = [0, 0];
  return {
    update(input) {
      const { length } = input;
      const output = new Uint8Array(length);
      let [stateIndex, swapIndex] = savedIndexes;
      for (let offset = 0; offset < length; offset += 1) {
        stateIndex = (stateIndex + 1) & 0xff;
        const firstValue = state[stateIndex] ?? 0;
        swapIndex = (swapIndex + firstValue) & 0xff;
        const secondValue = state[swapIndex] ?? 0;
        state[stateIndex] = secondValue;
        state[swapIndex] = firstValue;
        output[offset] = (input[offset] ?? 0) ^ (state[(firstValue + secondValue) & 0xff] ?? 0);
      }
      savedIndexes = [stateIndex, swapIndex];
      return output;
    },
    finish: () => new Uint8Array(0),
  };
}
