import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  attach: 'फ़ाइलें जोड़ें',
  attachMore: 'और फ़ाइलें जोड़ें',
  fromPhone: 'फ़ोन से',
  remove: '%{name} हटाएँ',
  limit: 'ज़्यादा से ज़्यादा %{count} फ़ाइलें जोड़ सकते हैं।',
  deleted: {
    one: 'यहाँ जुड़ी एक फ़ाइल लाइब्रेरी से मिटा दी गई है।',
    other: 'यहाँ जुड़ी %{count} फ़ाइलें लाइब्रेरी से मिटा दी गई हैं।',
  },
  remindMe: 'याद दिलाएँ',
  uses: {
    title: { one: 'जुड़ी हुई फ़ाइल मिटाएँ?', other: '%{count} फ़ाइलें मिटाएँ?' },
    message: {
      one: 'मिटाने के बाद यह इनसे नहीं खुलेगी:',
      other: 'इनमें वे फ़ाइलें भी हैं जो यहाँ जुड़ी हैं:',
    },
    task: 'काम',
    doneTask: 'पूरा हुआ काम',
    block: 'ब्लॉक · %{date}',
    blocks: 'ब्लॉक · %{date} और %{count} अन्य',
    more: 'और %{count} अन्य',
    delete: 'फिर भी मिटाएँ',
  },
};
