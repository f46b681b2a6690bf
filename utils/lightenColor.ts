/** Mixes a #RRGGBB colour with white. `amount` is from 0 to 1. */
export function lightenColor(hexColor: string, amount: number): string {
  return hexColor.replace(/[0-9a-f]{2}/gi, (hexChannel) => {
    const channel = parseInt(hexChannel, 16);
    return Math.round(channel + (255 - channel) * amount)
      .toString(16)
      .padStart(2, '0');
  });
}
