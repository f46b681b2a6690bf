import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  title: 'कैमरा',
  hint: 'क्रॉप करने के लिए कोने खींचें',
  position: 'पेज %{pageNumber} / %{count}',
  page: 'पेज %{pageNumber}',
  fileName: 'स्कैन %{pageNumber}',
  takePhoto: 'फ़ोटो खींचें',
  addPage: 'पेज जोड़ें',
  rotate: 'घुमाएँ',
  retake: 'फिर खींचें',
  finish: { one: 'फ़ोटो इस्तेमाल करें', other: '%{count} फ़ोटो इस्तेमाल करें' },
  openSettings: 'सेटिंग खोलें',
  empty: { title: 'अभी कोई फ़ोटो नहीं', message: 'पेज को अच्छी रोशनी में सीधा रखें और पूरे फ़्रेम में लें।' },
  removal: {
    title: 'यह फ़ोटो हटाएँ?',
    message: 'दिनपत्र में इसकी कोई और कॉपी नहीं है।',
    confirm: 'फ़ोटो हटाएँ',
  },
  problems: {
    permissionDenied: {
      title: 'कैमरे की अनुमति नहीं है',
      message: 'फ़ोन की सेटिंग में दिनपत्र को कैमरे की अनुमति दें। आपकी फ़ोटो इसी फ़ोन में रहती हैं।',
    },
    notEnoughSpace: {
      title: 'जगह कम है',
      message: 'फ़ोन में जगह नहीं बची। कुछ फ़ाइलें मिटाकर फिर कोशिश करें।',
    },
    failed: {
      title: 'फ़ोटो नहीं आई',
      message: 'फ़ोटो खींची या खोली नहीं जा सकी। फिर से खींचें।',
    },
  },
};
