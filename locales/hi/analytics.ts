import type { analytics as english } from '../en/analytics';

export const analytics: typeof english = {
  range: '%{count} दिन',
  averageCompletion: 'औसतन पूरा हुआ',
  focusMinutes: 'फ़ोकस के मिनट',
  completionChart: 'हर दिन कितना पूरा हुआ',
  focusChart: 'हर दिन के फ़ोकस मिनट',
  previousDay: 'पिछला दिन',
  nextDay: 'अगला दिन',
  emptyTitle: 'आपकी प्रगति यहाँ दिखेगी',
  emptyMessage: 'दिन की योजना बनाएँ या फ़ोकस सेशन चलाएँ, फिर देखें कि हर दिन कैसा रहा।',
  planDay: 'दिन की योजना बनाएँ',
};
