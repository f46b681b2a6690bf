# Starts a fresh install in English, with notifications allowed and an empty day.
appId: app.dinpatra
---
- launchApp:
    clearState: true
    permissions: { all: allow }
- tapOn: English
- tapOn: Continue
- tapOn: Allow notifications
- assertVisible: Start with a ready-made day
- tapOn: Skip
