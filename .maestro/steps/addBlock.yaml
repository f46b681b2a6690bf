# Adds a block titled Polity. CHECKLIST=true gives it three items.
appId: app.dinpatra
---
- tapOn: Planner
- tapOn: Add block
- tapOn: What will you do\?
- inputText: Polity
- hideKeyboard
- runFlow:
    when:
      true: ${CHECKLIST == 'true'}
    commands:
      - scrollUntilVisible: { element: A checklist, centerElement: true }
      - tapOn: A checklist
      - evalScript: ${output.itemNumber = 0}
      - repeat:
          times: 3
          commands:
            - scrollUntilVisible: { element: Add item, centerElement: true }
            - tapOn: Add item
            - inputText: Step ${++output.itemNumber}
            - hideKeyboard
- tapOn: Save
