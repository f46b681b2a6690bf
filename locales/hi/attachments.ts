import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  attach: 'फ़ाइलें जोड़ें',
  attachMore: 'और फ़ाइलें जोड़ें',
  remove: '%{name} हटाएँ',
  limit: 'ज़्यादा से ज़्यादा %{count} फ़ाइलें जोड़ सकते हैं।',
  deleted: {
    one: 'यहाँ जुड़ी एक फ़ाइल लाइब्रेरी से मिटा दी गई है।',
    other: 'यहाँ जुड़ी %{count} फ़ाइलें लाइब्रेरी से मिटा दी गई हैं।',
  },
};
