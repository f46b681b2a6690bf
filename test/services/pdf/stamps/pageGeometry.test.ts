import { PDFContext } from 'pdf-lib/cjs';
import { getPageGeometry } from '@/services/pdf/stamps/pageGeometry';

const context = PDFContext.create();

it('measures in points when the page has a /UserUnit', () => {
  expect(getPageGeometry(context.obj({ MediaBox: [0, 0, 100, 200], UserUnit: 4 }))).toEqual({
    width: 400,
    height: 800,
    matrix: [0.25, 0, 0, -0.25, 0, 200],
  });
});

it('inherits the box and the rotation', () => {
  const page = context.obj({ Parent: { MediaBox: [0, 0, 100, 200], Rotate: 90 } });
  expect(getPageGeometry(page)).toMatchObject({ width: 200, height: 100 });
});

it('ignores a /CropBox outside the /MediaBox', () => {
  const page = context.obj({ MediaBox: [0, 0, 100, 200], CropBox: [300, 300, 400, 400] });
  expect(getPageGeometry(page)).toMatchObject({ width: 100, height: 200 });
});

it.each([[[]], [[0, 0, 0, 0]], [[0, 0, 'A4', 5]]])('assumes US Letter for /MediaBox %j', (box) => {
  expect(getPageGeometry(context.obj({ MediaBox: box }))).toMatchObject({ width: 612, height: 792 });
});
