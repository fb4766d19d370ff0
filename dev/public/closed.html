<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Phone open elsewhere</title>
  <style>
    body {
      display: grid;
      place-content: center;
      height: 100vh;
      margin: 0;
      background: #000;
      color: #f4f4f5;
      font: 15px monospace;
      text-align: center;
    }
    a {
      padding: 16px;
      color: #ff6a1a;
    }
  </style>
  <p>This phone is open in another window.</p>
  <a href="/">Use it here</a>
  <script>
    document.querySelector('a').search = location.search;
  </script>
</html>
