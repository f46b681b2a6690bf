import 'fontkit';

// fontkit reads any Uint8Array, but its published types ask for a Buffer, which the phone does not have.
declare module 'fontkit' {
  export function create(bytes: Uint8Array): Font | FontCollection;
}
