// Writes the browser preview as static files, for the Playwright tests and screenshots.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/preview';

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runExpo([
  'export:embed',
  ...['--platform', 'web', '--entry-file', 'dev/preview.tsx', '--dev', 'false', '--minify', 'false'],
  ...['--bundle-output', `${OUTPUT_DIRECTORY}/preview.js`, '--assets-dest', OUTPUT_DIRECTORY],
]);
const page = readFileSync('dev/public/index.html', 'utf8').replace(
  /\/dev\/preview\.bundle[^"]*/,
  '/preview.js',
);
writeFileSync(`${OUTPUT_DIRECTORY}/index.html`, page);
