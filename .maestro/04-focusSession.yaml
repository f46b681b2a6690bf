# A completed 5-minute session marks its block done and counts in Analytics.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/addBlock.yaml, env: { CHECKLIST: 'false' } }
- tapOn: Home
- tapOn: Focus
- tapOn: 5 min
- tapOn: Start
- extendedWaitUntil: { visible: Mark block done, timeout: 330000 }
- tapOn: Mark block done
- assertVisible: 100%
- tapOn: Planner
- tapOn: Analytics
- scrollUntilVisible: { element: '.*Today, 5 min.*' }
