# An edited past entry survives a restart. Run it on the 4th of a month or later.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- evalScript: ${output.day = new Date().getDate() - 3}
- tapOn: Journal
- tapOn: '\w+day, ${output.day} \w+'
- inputText: First draft
- tapOn: Back
- tapOn: .*has an entry
- tapOn: First draft
- eraseText
- inputText: Edited text
- tapOn: Back
- launchApp
- tapOn: Journal
- tapOn: .*has an entry
- assertVisible: Edited text
