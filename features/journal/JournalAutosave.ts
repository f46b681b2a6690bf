import { createStore } from 'zustand/vanilla';

const SAVE_DELAY_MS = 600;

export type SaveState = 'saved' | 'saving' | 'failed';

/** Saves the latest text at most `SAVE_DELAY_MS` after it was typed, also while typing continues. */
export class JournalAutosave {
  readonly store = createStore<{ saveState: SaveState }>(() => ({ saveState: 'saved' }));
  private unsavedText: string | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly saveText: (text: string) => Promise<boolean>) {}

  setText(text: string): void {
    this.unsavedText = text;
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
    this.store.setState({ saveState: 'saving' });
  }

  async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    const text = this.unsavedText;
    if (text === undefined) return;
    const isDurable = await this.saveText(text);
    if (text !== this.unsavedText) return;
    if (isDurable) this.unsavedText = undefined;
    this.store.setState({ saveState: isDurable ? 'saved' : 'failed' });
  }
}
