# A task due in 20 minutes with a 15-minute lead notifies after 5.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- evalScript: ${output.dueAt = Date.now() + 20 * 60000}
- runFlow:
    file: steps/addTask.yaml
    env:
      HOUR: ${new Date(output.dueAt).getHours()}
      MINUTE: ${new Date(output.dueAt).getMinutes()}
- tapOn: Home
- extendedWaitUntil: { visible: 'Inbox, 1 unread', timeout: 330000 }
- swipe: { start: '50%, 0%', end: '50%, 80%' }
- assertVisible: 'Due: Today.*'
