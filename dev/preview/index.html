<!doctype html>
<html lang="en">
  <body></body>
</html>
