import type { plannerTemplates as english } from '../en/plannerTemplates';

export const plannerTemplates: typeof english = {
  title: 'टेम्पलेट',
  own: 'आपके टेम्पलेट',
  builtIn: 'बने-बनाए दिन',
  apply: 'लगाएँ',
  applied: 'टेम्पलेट लगा दिया: %{name}',
  conflictTitle: { one: 'इस दिन में पहले से 1 ब्लॉक है', other: 'इस दिन में पहले से %{count} ब्लॉक हैं' },
  conflictMessage: '“मिलाएँ” से आपकी योजना में टेम्पलेट जुड़ जाएगा। “बदल दें” से पुरानी योजना हट जाएगी।',
  merge: 'मिलाएँ',
  replace: 'बदल दें',
  saveDay: 'दिन को टेम्पलेट बनाएँ',
  name: 'टेम्पलेट का नाम',
  nameRequired: 'इस टेम्पलेट का नाम लिखें।',
  saved: 'सेव हो गया: %{name}',
  deleted: 'मिटा दिया: %{name}',
  optionsOf: '%{name} के विकल्प',
};
