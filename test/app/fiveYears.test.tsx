import { screen } from '@testing-library/react-native';
import { FIVE_YEARS_DAY_COUNT, ONE_MONTH_DAY_COUNT, storeHistory } from '@/dev/sampleData/storeHistory';
import { createTestServices } from '../support/createTestServices';
import { TestApp } from '../support/launchApp';
import { buildPdf } from '../support/pdf/buildPdf';

async function measureStartupReads(dayCount: number) {
  const services = createTestServices();
  const pdfBytes = buildPdf();
  await storeHistory(services, dayCount, () => pdfBytes);
  await new TestApp(services).start();
  await screen.findByText(/ of 11 blocks done$/);
  await screen.findByText('3 active streaks');
  await screen.findAllByText(/^दस्तावेज़/);
  screen.unmount();
  const { readKeys, values } = services.keyValueStore;
  return {
    valueCount: readKeys.length,
    sizeBytes: Buffer.byteLength(readKeys.map((key) => values.get(key)).join('')),
  };
}

it('reads at most twice as much at startup with five years of data as with one month', async () => {
  const oneMonth = await measureStartupReads(ONE_MONTH_DAY_COUNT);
  const fiveYears = await measureStartupReads(FIVE_YEARS_DAY_COUNT);
  expect(fiveYears.valueCount).toBeLessThanOrEqual(2 * oneMonth.valueCount);
  expect(fiveYears.sizeBytes).toBeLessThanOrEqual(2 * oneMonth.sizeBytes);
});
