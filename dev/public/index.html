<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
<link rel="icon" href="data:," />
<title>Dinpatra</title>
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; }
  #root { display: flex; height: 100%; max-width: 430px; margin: auto; overflow: clip; box-shadow: 0 0 0 100vmax #cbd5e1; }
  .panel { display: none; position: fixed; top: 16px; left: 16px; width: 200px; gap: 8px; padding: 16px; border-radius: 12px; background: #fff; font: 14px system-ui; }
  @media (min-width: 940px) { .panel { display: grid; } }
</style>
</head>
<body>
<div id="root"></div>
<script src="/dev/preview.bundle?platform=web&dev=true&hot=false" defer></script>
<!-- The optional closing body tag is omitted: Expo would insert the phone entry before it. -->
</html>
