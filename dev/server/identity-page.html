<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Identity check</title>
    <style>
      body {
        margin: 0;
        padding: 40px 24px;
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: #1b1d1e;
        background: #eef1f7;
      }
      button {
        width: 100%;
        padding: 14px;
        border: 0;
        border-radius: 8px;
        font: inherit;
        font-weight: 700;
        color: white;
        background: #274b8f;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Identity check</h1>
      <p>
        This page stands in for an identity agency. The dev panel sets the birth
        date that it reports, and whether it is slow or refuses.
      </p>
      <button>Confirm it’s me</button>
    </main>
    <script>
      document.querySelector('button').onclick = () => {
        // In a browser the page is framed, and no app can take the return link.
        if (parent === window) {
          location.assign(`/auth/identity/return${location.search}`);
        } else {
          parent.postMessage({identityResponse: location.search}, '*');
        }
      };
    </script>
  </body>
</html>
