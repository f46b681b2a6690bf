import type { journal as english } from '../en/journal';

export const journal: typeof english = {
  entryCount: { one: '%{month} में 1 प्रविष्टि', other: '%{month} में %{count} प्रविष्टियाँ' },
  hasEntry: 'इस दिन लिखा है',
  writeToday: 'आज के बारे में लिखें',
  continueToday: 'आज की बात आगे लिखें',
  emptyMessage: 'किसी भी दिन पर टैप करके लिखें। आपकी डायरी इसी फ़ोन में रहती है।',
  search: 'डायरी में खोजें',
  closeSearch: 'खोज बंद करें',
  noMatchTitle: 'कुछ नहीं मिला',
  noMatchMessage: 'कम शब्द या दूसरी वर्तनी लिखकर देखें।',
  entry: 'डायरी की प्रविष्टि',
  placeholder: 'दिन कैसा रहा?',
  saveState: { saved: 'सेव हो गया', saving: 'सेव हो रहा है', failed: 'सेव नहीं हुआ' },
  saveFailed: 'यह अभी सेव नहीं हुआ है। ऐप बंद करने से पहले थोड़ी जगह खाली करें।',
  tooLong: 'यह टेक्स्ट नहीं जोड़ा गया। इससे %{length} अक्षर हो जाते, जबकि सीमा %{limit} है।',
  deleted: 'प्रविष्टि मिटा दी गई',
  unreadable: 'यह प्रविष्टि पढ़ी नहीं जा सकी',
  unreadableMessage: 'नए सिरे से लिखने पर भी पुरानी कॉपी रखी जाएगी और बैकअप में शामिल होगी।',
  startAgain: 'नए सिरे से लिखें',
};
