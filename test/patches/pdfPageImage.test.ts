import fs from 'node:fs';
import path from 'node:path';

const swiftSource = fs.readFileSync(
  path.join(__dirname, '../../node_modules/@dariyd/react-native-pdf-page-image/ios/PdfPageImage.swift'),
  'utf8',
);

it('leaves page rotation to PDFKit, because a second rotation renders a blank page', () => {
  expect(swiftSource).not.toContain('context.rotate(');
});

it('measures and draws the crop box, as Android does', () => {
  expect(swiftSource.match(/(?:for|with): \.\w+Box/g)).toEqual(['for: .cropBox', 'with: .cropBox']);
});
