import { LineCapStyle, PDFDocument, rgb, type PDFPage, type RGB } from 'pdf-lib/cjs';

/** Returns a one-page PDF, which the page rasterizer turns into an image of the same size. */
async function drawPicture(
  width: number,
  height: number,
  drawPage: (page: PDFPage) => void,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  drawPage(pdf.addPage([width, height]));
  return pdf.save();
}

function fillPath(page: PDFPage, path: string, color: RGB): void {
  page.drawSvgPath(path, { x: 0, y: page.getHeight(), color });
}

export function drawLandscape(): Promise<Uint8Array> {
  return drawPicture(1200, 900, (page) => {
    for (let y = 0; y < 900; y += 6) {
      const fraction = y / 900;
      const color = rgb(1 - 0.62 * fraction ** 2, 0.86 - 0.5 * fraction, 0.45 + 0.35 * fraction);
      page.drawRectangle({ x: 0, y, width: 1200, height: 8, color });
    }
    page.drawCircle({ x: 720, y: 500, size: 95, color: rgb(1, 0.95, 0.75) });
    fillPath(
      page,
      'M0 520 L190 350 L330 460 L500 300 L720 510 L930 380 L1200 540 V900 H0 Z',
      rgb(0.5, 0.36, 0.62),
    );
    fillPath(page, 'M0 640 L260 500 L520 650 L820 520 L1200 680 V900 H0 Z', rgb(0.3, 0.24, 0.5));
    fillPath(page, 'M0 760 C300 660 520 820 800 740 S1100 720 1200 760 V900 H0 Z', rgb(0.13, 0.13, 0.3));
  });
}

export function drawPortrait(): Promise<Uint8Array> {
  return drawPicture(400, 460, (page) => {
    const skin = rgb(0.78, 0.57, 0.42);
    fillPath(page, 'M0 0 H400 V460 H0 Z', rgb(0.8, 0.89, 0.98));
    fillPath(page, 'M40 460 C40 350 130 330 200 330 S360 350 360 460 Z', rgb(0.16, 0.25, 0.5));
    fillPath(page, 'M168 270 H232 V335 L200 372 L168 335 Z', skin);
    page.drawEllipse({ x: 200, y: 290, xScale: 92, yScale: 100, color: rgb(0.13, 0.1, 0.1) });
    page.drawEllipse({ x: 200, y: 255, xScale: 76, yScale: 92, color: skin });
  });
}

export function drawSignature(): Promise<Uint8Array> {
  const path =
    'M40 170 C90 20 130 40 110 170 C130 110 170 100 175 150 S230 90 245 145 S300 95 320 140 S400 130 500 80 M70 195 L480 165';
  const stroke = { borderColor: rgb(0.1, 0.18, 0.55), borderWidth: 6, borderLineCap: LineCapStyle.Round };
  return drawPicture(560, 240, (page) => page.drawSvgPath(path, { x: 0, y: 240, ...stroke }));
}
