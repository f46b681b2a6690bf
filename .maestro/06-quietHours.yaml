# Quiet hours hold a 23:30 reminder. Set the phone's clock to 23:25 first.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- tapOn: Settings
- scrollUntilVisible: { element: Quiet hours, centerElement: true }
- tapOn: { text: Quiet hours, checked: false }
- back
- runFlow: { file: steps/addTask.yaml, env: { HOUR: '23', MINUTE: '45' } }
- tapOn: Pay rent.*
- assertVisible: 'That falls in your quiet hours.*07:00'
- back
- tapOn: Home
- extendedWaitUntil: { visible: 'Inbox, 1 unread', timeout: 330000 }
- swipe: { start: '50%, 0%', end: '50%, 80%' }
- assertNotVisible: 'Due: Today.*'
