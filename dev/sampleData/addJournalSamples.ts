import { createJournalStore } from '@/features/journal/journalStore';
import type { AppRuntime } from '@/services/runtime/AppRuntime';
import { addCalendarDays, toCalendarDate } from '@/utils/calendarDate';

const TEXT_BY_DAYS_AGO = {
  1: 'आज मॉक टेस्ट अच्छा गया। शाम को माँ से बात की और कल की योजना बनाई।\n\nराजव्यवस्था के दो अध्याय अभी बाकी हैं, पर अब डर नहीं लगता।',
  3: 'Finished the economics notes a day early. The mock test is on Sunday, so tomorrow is only revision and a long walk.',
  4: 'Slow morning. Two focus sessions after lunch rescued the day.',
  7: 'सुबह की दौड़ फिर से शुरू की। ठंड बहुत थी, लेकिन दिन भर मन हल्का रहा।',
  8: 'Scanned every marksheet for the application form. The photo finally fits under 50 KB.',
  10: 'New year, one goal: study a little every single day.',
  16: 'Went home for the weekend. No books, and no guilt about it.',
};

export async function addJournalSamples(runtime: AppRuntime): Promise<void> {
  const today = toCalendarDate(runtime.services.clock.getNow());
  for (const [daysAgo, text] of Object.entries(TEXT_BY_DAYS_AGO)) {
    await runtime.getStore(createJournalStore).saveText(addCalendarDays(today, -Number(daysAgo)), text);
  }
}
