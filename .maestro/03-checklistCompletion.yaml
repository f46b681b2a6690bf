# A checklist block is done while all of its items are checked.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/addBlock.yaml, env: { CHECKLIST: 'true' } }
- tapOn: Step 1
- tapOn: Step 2
- tapOn: Step 3
- assertVisible: 1 of 1 done · 100%
- tapOn: Step 2
- assertVisible: 0 of 1 done · 0%
