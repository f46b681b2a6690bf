# A wrong password adds no file.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/openTool.yaml, env: { TOOL: Unlock PDF } }
- tapOn: protected.pdf
- tapOn: { text: Password, index: 1 }
- inputText: not-the-password
- tapOn: Run
- assertVisible: Incorrect password
- launchApp
- assertVisible: No files yet.*
