# A corrupt image fails alone in a batch.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/openTool.yaml, env: { TOOL: Convert images } }
- longPressOn: first.jpg
- tapOn: corrupt.jpg
- tapOn: second.png
- tapOn: Select|Open
- assertVisible: .*damaged.*
- tapOn: WEBP
- tapOn: Run
- assertVisible: first.*\.webp.*
- assertVisible: second.*\.webp.*
