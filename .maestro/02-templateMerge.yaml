# Merging a template into itself doubles its blocks.
appId: app.dinpatra
---
- runFlow: steps/onboard.yaml
- tapOn: Planner
- repeat:
    times: 2
    commands:
      - tapOn: Apply template
      - tapOn: Exam preparation.*
      - tapOn: Apply
- tapOn: Merge
- assertVisible: 0 of 20 done · 0%
- scrollUntilVisible: { element: .*Overlaps.*, direction: UP }
