# The seventh day of a streak is celebrated. Run it on the 7th of a month or later.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- tapOn: Planner
- tapOn: Goals
- tapOn: Set a goal
- tapOn: e.g. Walk for 30 minutes
- inputText: Meditate
- hideKeyboard
- tapOn: Save
- tapOn: Meditate.*
- evalScript: ${output.day = new Date().getDate() - 7}
- repeat:
    times: 6
    commands:
      - evalScript: ${output.day++}
      - scrollUntilVisible: { element: '\w+day, ${output.day} \w+', centerElement: true }
      - tapOn: '\w+day, ${output.day} \w+'
- back
- tapOn: Check in today
- assertVisible: 7-day streak!
- tapOn: Keep it going
- tapOn: Home
- assertVisible: Inbox, 1 unread
