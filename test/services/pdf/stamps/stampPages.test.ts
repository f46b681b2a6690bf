import { degrees } from 'pdf-lib/cjs';
import sharp from 'sharp';
import { shapeText } from '@/services/pdf/stamps/shapeText';
import { getWatermarkMatrix } from '@/services/pdf/stamps/stampPlacement';
import { formatSvgPath } from '@/services/pdf/stamps/TextOutline';
import { getOutput, runTool, services } from '@/test/services/image/imageToolHarness';
import {
  drawPdf,
  getGraySamples,
  getInkPosition,
  getMeanDifference,
  readPageTexts,
  renderPage,
  setPageContent,
} from '@/test/support/pdf/renderPdf';

const TEXT = 'गोपनीय ₹500 DRAFT';

function createBlankPdf(pageCount = 1, content = ''): Promise<Uint8Array> {
  return drawPdf((pdf) => {
    for (let index = 0; index < pageCount; index += 1) setPageContent(pdf.addPage([400, 600]), content);
  });
}

/** Displays as 400 x 600 points, like `createBlankPdf`. */
function createRotatedPdf(angleDegrees: number): Promise<Uint8Array> {
  return drawPdf((pdf) => {
    const page = pdf.addPage([900, 900]);
    const [width, height] = angleDegrees % 180 === 0 ? [400, 600] : [600, 400];
    page.setCropBox(70, 130, width, height);
    page.setRotation(degrees(angleDegrees));
  });
}

describe.each([
  ['addWatermark', { text: TEXT, opacityPercent: 100, position: 'topLeft' }],
  ['addPageNumbers', { startNumber: 123456, position: 'topLeft' }],
] as const)('%s', (toolId, options) => {
  const renderStamp = async (input: Uint8Array, overrides = {}) =>
    renderPage((await getOutput(toolId, input, { ...options, ...overrides })).bytes);

  async function expectSameAsOnBlankPage(input: Uint8Array): Promise<void> {
    const expectedImage = await renderStamp(await createBlankPdf());
    expect(await getMeanDifference(await renderStamp(input), expectedImage)).toBeLessThan(0.02);
  }

  it.each([
    ['topLeft', 'top left'],
    ['topCenter', 'top center'],
    ['topRight', 'top right'],
    ['centerLeft', 'center left'],
    ['center', 'center center'],
    ['centerRight', 'center right'],
    ['bottomLeft', 'bottom left'],
    ['bottomCenter', 'bottom center'],
    ['bottomRight', 'bottom right'],
  ])('draws at position=%s', async (position, expectedPosition) => {
    expect(await getInkPosition(await renderStamp(await createBlankPdf(), { position }))).toBe(
      expectedPosition,
    );
  });

  it.each([0, 90, 180, 270, -90])('looks the same with /Rotate %i and an offset /CropBox', async (angle) => {
    await expectSameAsOnBlankPage(await createRotatedPdf(angle));
  });

  it('looks the same with a /CropBox that is reversed and exceeds the /MediaBox', async () => {
    await expectSameAsOnBlankPage(
      await drawPdf((pdf) => pdf.addPage([400, 600]).setCropBox(500, 700, -600, -800)),
    );
  });

  it.each([
    ['an unsaved transform and colour', '0.5 0 0 -0.5 0 600 cm 1 g'],
    ['unclosed q operators', '2 0 0 2 0 0 cm q 0 0 1 1 re W n q q'],
    ['a surplus Q operator', 'q Q Q'],
    ['a final comment without a line break', '% comment'],
  ])('looks the same after content with %s', async (_, content) => {
    await expectSameAsOnBlankPage(await createBlankPdf(1, content));
  });

  it('keeps the text of the page', async () => {
    const input = await drawPdf((pdf) => pdf.addPage().drawText('Balance', { x: 200, y: 200 }));
    expect((await readPageTexts((await getOutput(toolId, input, options)).bytes))[0]).toContain('Balance');
  });
});

describe('addWatermark', () => {
  it('draws what the preview draws', async () => {
    const options = { text: TEXT, opacityPercent: 100, position: 'center', isDiagonal: true } as const;
    const outline = await shapeText(services.fontLoader, TEXT);
    const matrix = getWatermarkMatrix(outline, { width: 400, height: 600 }, options);
    const svg = `<svg width="400" height="600"><path fill="#666" transform="matrix(${matrix})" d="${formatSvgPath(outline)}"/></svg>`;
    const preview = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
    const { bytes } = await getOutput('addWatermark', await createBlankPdf(), options);
    expect(await getMeanDifference(await renderPage(bytes), preview)).toBeLessThan(0.1);
  });

  it.each([
    [10, 240],
    [50, 178],
    [100, 102],
  ])(
    'with opacityPercent=%i is nowhere darker than %i, also where glyphs overlap',
    async (opacityPercent, expectedLevel) => {
      const { bytes } = await getOutput('addWatermark', await createBlankPdf(), {
        text: 'नियुक्ति',
        opacityPercent,
      });
      const samples = await getGraySamples(await renderPage(bytes));
      expect(samples.reduce((minimum, sample) => Math.min(minimum, sample))).toBeCloseTo(expectedLevel, -0.5);
    },
  );

  it('stores the outlines once for all pages', async () => {
    const { bytes } = await getOutput('addWatermark', await createBlankPdf(20), { text: TEXT });
    expect(bytes.toString('latin1').match(/\/Subtype ?\/Form/g)).toHaveLength(1);
  });

  it('keeps an earlier watermark', async () => {
    const first = await getOutput('addWatermark', await createBlankPdf(), { text: 'A', position: 'topLeft' });
    const second = await getOutput('addWatermark', first.bytes, { text: 'BBBB', position: 'bottomRight' });
    const renderTopHalf = async (bytes: Uint8Array) =>
      sharp(await renderPage(bytes))
        .extract({ left: 0, top: 0, width: 400, height: 300 })
        .toBuffer();
    expect(await getMeanDifference(await renderTopHalf(second.bytes), await renderTopHalf(first.bytes))).toBe(
      0,
    );
  });

  it('names the characters that the fonts lack', async () => {
    const { error } = await runTool('addWatermark', await createBlankPdf(), { text: 'A 机密' });
    expect(error).toMatchObject({ code: 'unsupportedCharacters', details: { characters: '机 密' } });
  });

  it('rejects text without a visible character', async () => {
    expect((await runTool('addWatermark', await createBlankPdf(), { text: '\u200b' })).error?.code).toBe(
      'invalidOptions',
    );
  });
});

describe('addPageNumbers', () => {
  it('writes consecutive numbers from startNumber as text', async () => {
    const { bytes } = await getOutput('addPageNumbers', await createBlankPdf(3), { startNumber: 9 });
    expect(await readPageTexts(bytes)).toEqual(['9', '10', '11']);
  });

  it('writes only streams into /Contents when the page referred to a missing object', async () => {
    const input = await drawPdf((pdf) =>
      pdf.addPage().node.set(pdf.context.obj('Contents'), pdf.context.nextRef()),
    );
    const { bytes } = await getOutput('addPageNumbers', input);
    expect(bytes.toString('latin1')).toMatch(/\/Contents ?\[\d+ 0 R \d+ 0 R\]/);
  });

  it('numbers a page that has neither contents nor resources', async () => {
    const input = await drawPdf((pdf) => pdf.addPage().node.delete(pdf.context.obj('Resources')));
    expect(await readPageTexts((await getOutput('addPageNumbers', input)).bytes)).toEqual(['1']);
  });
});
