import type { Path } from 'fontkit';
import type { FontLoader } from '@/services/interfaces/FontLoader';
import { createCheckpoint, type Checkpoint } from '@/services/jobs/createCheckpoint';
import { splitFontRuns, splitWords } from './splitFontRuns';
import { FEATURE_OVERRIDES, loadStampFonts, prepareFont, type StampFonts } from './stampFonts';
import { UNITS_PER_EM, type PathSegment, type TextOutline } from './TextOutline';

const SPACE_WIDTH = 0.26 * UNITS_PER_EM;
const LINE_HEIGHT = 1.4 * UNITS_PER_EM;
const MAX_LINE_WIDTH = 20 * UNITS_PER_EM;

/** Glyph outlines on a baseline at y=0, starting at x=0. */
interface ShapedText {
  paths: Path[];
  width: number;
}

async function shapeWord(fonts: StampFonts, word: string, checkpoint: Checkpoint): Promise<ShapedText> {
  const paths: Path[] = [];
  let width = 0;
  for (const { fontId, text } of splitFontRuns(fonts, word)) {
    const font = fonts[fontId];
    await prepareFont(font, fontId, checkpoint);
    const scale = UNITS_PER_EM / font.unitsPerEm;
    // layout() adds the features that it applied to the object that it is given.
    const { glyphs, positions } = font.layout(text, { ...FEATURE_OVERRIDES[fontId] });
    for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
      const path = glyphs[index]?.path.transform(
        scale,
        0,
        0,
        -scale,
        width + xOffset * scale,
        -yOffset * scale,
      );
      if (path && path.commands.length > 0) paths.push(path);
      width += xAdvance * scale;
    }
    await checkpoint.yieldIfDue();
  }
  return { paths, width };
}

/** Breaks `words` into lines of about equal width, so that a long text is not drawn as one tiny line. */
function wrapWords(words: ShapedText[]): ShapedText[] {
  const totalWidth = words.reduce((sum, word) => sum + word.width + SPACE_WIDTH, 0);
  const targetWidth = totalWidth / Math.ceil(totalWidth / MAX_LINE_WIDTH);
  const lines: ShapedText[] = [];
  let wrappedWidth = 0;
  for (const word of words) {
    const line = lines[lines.length - 1];
    if (line && wrappedWidth + word.width / 2 <= targetWidth * lines.length) {
      const x = line.width + SPACE_WIDTH;
      line.paths.push(...word.paths.map((path) => path.translate(x, 0)));
      line.width = x + word.width;
    } else {
      lines.push(word);
    }
    wrappedWidth += word.width + SPACE_WIDTH;
  }
  return lines;
}

/** PDF has no quadratic curve, so each is converted to the equivalent cubic one. */
function convertToSegments({ commands }: Path): PathSegment[] {
  return commands.map(({ command, args }, index) => {
    if (command === 'moveTo') return { command: 'M', coordinates: args };
    if (command === 'lineTo') return { command: 'L', coordinates: args };
    if (command === 'closePath') return { command: 'Z', coordinates: [] };
    if (command === 'bezierCurveTo') return { command: 'C', coordinates: args };
    const [startX = 0, startY = 0] = commands[index - 1]?.args.slice(-2) ?? [];
    const [controlX = 0, controlY = 0, endX = 0, endY = 0] = args;
    const firstControl = [(startX + 2 * controlX) / 3, (startY + 2 * controlY) / 3];
    const secondControl = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
    return { command: 'C', coordinates: [...firstControl, ...secondControl, endX, endY] };
  });
}

async function createOutline(paths: Path[], checkpoint: Checkpoint): Promise<TextOutline> {
  if (paths.length === 0) return { segments: [], width: 0, height: 0 };
  const left = Math.min(...paths.map(({ cbox }) => cbox.minX));
  const top = Math.min(...paths.map(({ cbox }) => cbox.minY));
  const segments: PathSegment[] = [];
  for (const path of paths) {
    for (const { command, coordinates } of convertToSegments(path.translate(-left, -top))) {
      segments.push({ command, coordinates: coordinates.map(Math.round) });
    }
    await checkpoint.yieldIfDue();
  }
  return {
    segments,
    width: Math.ceil(Math.max(...paths.map(({ cbox }) => cbox.maxX)) - left),
    height: Math.ceil(Math.max(...paths.map(({ cbox }) => cbox.maxY)) - top),
  };
}

/** Shapes `text` into centered lines. Characters that the fonts lack are left out. */
export async function shapeText(
  fontLoader: FontLoader,
  text: string,
  checkpoint = createCheckpoint(),
): Promise<TextOutline> {
  const fonts = await loadStampFonts(fontLoader);
  const lines: ShapedText[] = [];
  for (const words of splitWords(text)) {
    const shapedWords: ShapedText[] = [];
    for (const word of words) shapedWords.push(await shapeWord(fonts, word, checkpoint));
    lines.push(...wrapWords(shapedWords));
  }
  const paths = lines.flatMap((line, lineIndex) =>
    line.paths.map((path) => path.translate(-line.width / 2, lineIndex * LINE_HEIGHT)),
  );
  return createOutline(paths, checkpoint);
}
