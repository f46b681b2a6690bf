import type { FilePath, FileStore } from '@/services/interfaces/FileStore';

// A move is mostly waiting, and a split can have 1,000 outputs. Starting them all at once would block the screen.
const CONCURRENT_MOVE_COUNT = 25;

export interface FileMove {
  sourcePath: FilePath;
  destinationPath: FilePath;
}

/** Moves every file, or moves them back and rejects with the first failure. */
export async function moveAllFiles(fileStore: FileStore, moves: FileMove[]): Promise<void> {
  const finishedMoves: FileMove[] = [];
  async function moveFile(move: FileMove): Promise<void> {
    await fileStore.moveFile(move.sourcePath, move.destinationPath);
    finishedMoves.push(move);
  }

  for (let index = 0; index < moves.length; index += CONCURRENT_MOVE_COUNT) {
    const results = await Promise.allSettled(moves.slice(index, index + CONCURRENT_MOVE_COUNT).map(moveFile));
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) continue;
    await Promise.allSettled(
      finishedMoves.map(({ sourcePath, destinationPath }) => fileStore.moveFile(destinationPath, sourcePath)),
    );
    throw failure.reason;
  }
}
