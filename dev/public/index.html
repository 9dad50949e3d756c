<!doctype html>
<html lang="en">
  <head>
    <title>Dzifa preview</title>
    <!-- Metro injects the phone entry into this page, so visitors go on to the preview entry. -->
    <script>
      location.replace('/preview.html');
    </script>
  </head>
  <body></body>
</html>
