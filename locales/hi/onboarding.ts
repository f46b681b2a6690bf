import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'आपके दस्तावेज़ और आपका दिन, सब इसी फ़ोन में।',
  step: 'चरण %{stepNumber}, कुल %{stepCount}',
  languageTitle: 'अपनी भाषा चुनें',
  languageMessage: 'न खाता चाहिए, न इंटरनेट। भाषा बाद में सेटिंग में बदल सकते हैं।',
  notificationsTitle: 'सही समय पर याद दिलाएँगे',
  notificationsMessage: 'अनुमति न देने पर भी रिमाइंडर आपके इनबॉक्स में मिलेंगे।',
  benefits: {
    tasks: 'काम का समय होने से पहले',
    streaks: 'जब स्ट्रीक टूटने वाली हो',
    focus: 'जब फ़ोकस का समय पूरा हो',
  },
  allowNotifications: 'सूचनाएँ चालू करें',
  templateTitle: 'बनी-बनाई दिनचर्या से शुरू करें',
  templateMessage: 'इससे आज की योजना बन जाएगी। हर ब्लॉक बदला जा सकता है।',
  blockCount: '%{count} ब्लॉक',
  useTemplate: 'मेरा दिन बनाएँ',
};
