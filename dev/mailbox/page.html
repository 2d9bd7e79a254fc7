<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Voltflock mailbox</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --page: #fff;
        --card: #f3f6f7;
        --text: #11181c;
        --second: #565f65;
        --tint: #0d4d63;
        --fill: #0d4d63;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0a0a0a;
          --card: #1f2122;
          --text: #ecedee;
          --second: #a9b0b5;
          --tint: #5ec4dd;
          --fill: #1a7f9c;
        }
      }
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
        background: var(--page);
        color: var(--text);
        font:
          1rem/1.4 system-ui,
          sans-serif;
      }
      p,
      small {
        color: var(--second);
      }
      ol {
        display: grid;
        gap: 0.75rem;
        padding: 0;
      }
      li {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 0.5rem 1rem;
        padding: 1rem;
        border-radius: 1rem;
        background: var(--card);
      }
      li div {
        display: grid;
        flex: 1 1 14rem;
        overflow-wrap: anywhere;
      }
      code {
        color: var(--tint);
        font:
          700 1.75rem ui-monospace,
          monospace;
        user-select: all;
      }
      button {
        width: 5.5rem;
        height: 2.75rem;
        border: 0;
        border-radius: 0.75rem;
        background: var(--fill);
        color: #fff;
        font: inherit;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <h1>Voltflock mailbox</h1>
    <p role="status"></p>
    <ol></ol>
    <template>
      <li>
        <div><strong></strong><small></small></div>
        <code></code><button>Copy</button>
      </li>
    </template>
    <script type="module">
      const status = document.querySelector('[role=status]');
      let shown;

      function card({ to, subject, code, receivedAt }) {
        const item = document.querySelector('template').content.cloneNode(true);
        const time = new Date(receivedAt).toLocaleTimeString();
        item.querySelector('strong').textContent = to;
        item.querySelector('small').textContent = `${time} · ${subject}`;
        item.querySelector('code').textContent = code;
        const button = item.querySelector('button');
        button.hidden = !code || !navigator.clipboard;
        button.onclick = async () => {
          await navigator.clipboard.writeText(code);
          button.textContent = 'Copied';
        };
        return item;
      }

      async function refresh() {
        try {
          const latest = await (await fetch('/mail')).text();
          // Redrawing an unchanged list would drop a selection.
          if (latest === shown) return;
          shown = latest;
          const mails = JSON.parse(latest);
          document.querySelector('ol').replaceChildren(...mails.map(card));
          status.textContent = mails.length
            ? 'Newest first. No mail leaves this computer.'
            : 'No mail yet. Ask for a code in the app, with any address, and it appears here.';
        } catch {
          shown = undefined;
          status.textContent = 'The mailbox is not answering. Is npm run dev still running?';
        }
      }

      refresh();
      setInterval(refresh, 1000);
    </script>
  </body>
</html>
