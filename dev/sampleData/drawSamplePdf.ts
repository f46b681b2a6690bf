import { PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage, type RGB } from 'pdf-lib/cjs';

const PAGE_SIZE: [number, number] = [595, 842];
const MARGIN = 56;
const CONTENT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN;
const TEXT_COLOR = rgb(0.12, 0.16, 0.23);
const STRIPE_COLOR = rgb(0.94, 0.95, 0.97);
const WHITE = rgb(1, 1, 1);

const SENTENCES = [
  'Read each section once without taking notes, then write down what you remember.',
  'Revise the summary after one day, one week and one month.',
  'Mark every question that took more than two minutes and return to it at the end.',
  'Keep a list of mistakes, with the rule that would have prevented each one.',
  'Compare your answer with the model answer and note what it leaves out.',
];
const SUBJECTS = ['English', 'Hindi', 'Mathematics', 'History', 'Geography', 'Economics', 'Science'];

export interface SampleDocument {
  title: string;
  /** One page for each. */
  headings: string[];
  /** Red, green and blue, from 0 to 1. */
  color: [number, number, number];
  /** Changes the figures, and which pages have a table, a chart or text. */
  seed: number;
}

interface PageStyle {
  font: PDFFont;
  boldFont: PDFFont;
  accent: RGB;
  seed: number;
}

const getScore = (seed: number, index: number): number => 48 + ((seed * 23 + index * 29) % 50);

function drawParagraphs(page: PDFPage, { font, seed }: PageStyle, top: number): void {
  for (let y = top, index = seed; y > 120; y -= 86, index++) {
    const text = [0, 1, 2, 3].map((offset) => SENTENCES[(index + offset) % SENTENCES.length]).join(' ');
    page.drawText(text, {
      x: MARGIN,
      y,
      font,
      size: 12,
      lineHeight: 18,
      maxWidth: CONTENT_WIDTH,
      color: TEXT_COLOR,
    });
  }
}

function drawTable(page: PDFPage, style: PageStyle): void {
  const rows = SUBJECTS.map((subject, index) => [subject, '100', String(getScore(style.seed, index))]);
  for (const [rowIndex, cells] of [['Subject', 'Maximum', 'Marks'], ...rows].entries()) {
    const y = 640 - rowIndex * 34;
    const isHeader = rowIndex === 0;
    const fill = rowIndex % 2 === 0 ? STRIPE_COLOR : WHITE;
    page.drawRectangle({
      x: MARGIN,
      y,
      width: CONTENT_WIDTH,
      height: 34,
      color: isHeader ? style.accent : fill,
    });
    const textStyle = isHeader
      ? { font: style.boldFont, color: WHITE }
      : { font: style.font, color: TEXT_COLOR };
    cells.forEach((text, index) =>
      page.drawText(text, { ...textStyle, x: MARGIN + 14 + index * 185, y: y + 12, size: 13 }),
    );
  }
  drawParagraphs(page, style, 360);
}

function drawChart(page: PDFPage, style: PageStyle): void {
  for (const [index, subject] of SUBJECTS.entries()) {
    const x = MARGIN + index * 71;
    const height = getScore(style.seed, index) * 2.5;
    page.drawRectangle({
      x,
      y: 420,
      width: 54,
      height,
      color: style.accent,
      opacity: index % 2 === 0 ? 0.9 : 0.5,
    });
    page.drawText(subject, { x, y: 402, font: style.font, size: 10, color: TEXT_COLOR });
  }
  drawParagraphs(page, style, 360);
}

export async function drawSamplePdf({ title, headings, color, seed }: SampleDocument): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [pageIndex, heading] of headings.entries()) {
    const page = pdf.addPage(PAGE_SIZE);
    const style = { font, boldFont, accent: rgb(...color), seed: seed + pageIndex };
    const isCover = pageIndex === 0;
    const bandHeight = isCover ? 130 : 14;
    page.drawRectangle({
      x: 0,
      y: PAGE_SIZE[1] - bandHeight,
      width: PAGE_SIZE[0],
      height: bandHeight,
      color: style.accent,
    });
    page.drawText(title, { x: MARGIN, y: 788, font, size: 13, color: isCover ? WHITE : TEXT_COLOR });
    page.drawText(heading, {
      x: MARGIN,
      y: 744,
      font: boldFont,
      size: 32,
      color: isCover ? WHITE : style.accent,
    });
    if (style.seed % 3 === 0) drawTable(page, style);
    else if (style.seed % 3 === 1) drawChart(page, style);
    else drawParagraphs(page, style, 670);
    page.drawText(String(pageIndex + 1), { x: 294, y: 36, font, size: 11, color: TEXT_COLOR });
  }
  return pdf.save();
}
