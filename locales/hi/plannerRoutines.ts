import type { plannerRoutines as english } from '../en/plannerRoutines';

export const plannerRoutines: typeof english = {
  title: 'रूटीन',
  subtitle: 'दिन अपने आप भर जाएँगे',
  entryHint: 'कोई टेम्पलेट हर हफ़्ते दोहराएँ',
  emptyTitle: 'हफ़्ते की योजना एक बार बनाएँ',
  emptyMessage: 'एक टेम्पलेट और उसके दिन चुनें। आज से वे दिन अपने आप भर जाएँगे।',
  add: 'रूटीन जोड़ें',
  chooseTemplate: 'टेम्पलेट चुनें',
  repeatWeekly: 'हर हफ़्ते दोहराएँ',
  repeatOn: 'इन दिनों दोहराएँ',
  hint: 'आज से लागू होगा। आपके बदले हुए दिन वैसे ही रहेंगे।',
  replaces: 'जिन दिनों पहले से %{names} है, वहाँ अब यह लगेगा।',
  editNote: 'ब्लॉक बदलने या मिटाने से सिर्फ़ वही दिन बदलता है।',
  remove: 'रूटीन हटाएँ',
  saved: 'अब हर हफ़्ते: %{name}',
  removed: 'रूटीन हटा दिया: %{name}',
  templateDeleted: '%{name} और उसका रूटीन मिटा दिया',
};
