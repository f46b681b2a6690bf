# Opens the tool TOOL and the system file picker.
appId: app.dinpatra
---
- tapOn: Tools
- scrollUntilVisible:
    element: ${TOOL}
    centerElement: true
- tapOn: ${TOOL}
- tapOn: Choose (a PDF|PDFs|an image|images)
- tapOn: Files
