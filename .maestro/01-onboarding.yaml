# Onboarding in Hindi ends on an empty day.
appId: app.dinpatra
---
- launchApp: { clearState: true }
- tapOn: हिन्दी
- tapOn: आगे बढ़ें
- tapOn: अभी नहीं
- assertVisible: बनी-बनाई दिनचर्या से शुरू करें
- tapOn: अभी नहीं
- assertVisible: अभी कोई योजना नहीं
- assertVisible: —
- tapOn: प्लानर
- assertVisible: अभी कुछ तय नहीं है.*
