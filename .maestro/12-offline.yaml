# Compressing a PDF and adding a task work in airplane mode.
appId: app.dinpatra
onFlowComplete:
  - setAirplaneMode: disabled
---
- setAirplaneMode: enabled
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/openTool.yaml, env: { TOOL: Compress PDF } }
- tapOn: three-pages.pdf
- tapOn: Run
- tapOn: Save to Library
- runFlow: { file: steps/addTask.yaml, env: { HOUR: '23', MINUTE: '59' } }
- assertVisible: Pay rent.*
