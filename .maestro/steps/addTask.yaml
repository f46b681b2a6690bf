# Adds a task titled Pay rent, due at the Android time picker's HOUR and MINUTE, with a 15-minute lead.
appId: app.dinpatra
---
- tapOn: Planner
- tapOn: Tasks
- tapOn: New task
- tapOn: What needs doing\?
- inputText: Pay rent
- hideKeyboard
- tapOn: Due time.*
- tapOn: { id: 'android:id/toggle_mode' }
- tapOn: { id: 'android:id/input_hour' }
- eraseText
- inputText: ${HOUR}
- tapOn: { id: 'android:id/input_minute' }
- eraseText
- inputText: ${MINUTE}
- tapOn: OK
- tapOn: 15 min before
- tapOn: Save
