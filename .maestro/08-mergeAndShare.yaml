# Merging 3 and 4 pages gives a 7-page PDF that can be shared.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- runFlow: { file: steps/openTool.yaml, env: { TOOL: Merge PDFs } }
- longPressOn: three-pages.pdf
- tapOn: four-pages.pdf
- tapOn: Select|Open
- tapOn: Run
- tapOn: Share
- assertVisible: { id: 'android:id/contentPanel' }
- back
- tapOn: Save to Library
- tapOn: Library
- assertVisible: .*7 pages.*
