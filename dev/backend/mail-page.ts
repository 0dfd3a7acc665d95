import escapeHtml from "escape-html"

import type { MailMessage } from "./mail-sink"

const REFRESH_INTERVAL_SECONDS = 3

function renderMessage({ recipient, receivedAt, subject, text, code }: MailMessage): string {
  const content = code
    ? `<strong>${code}</strong>`
    : `<h2>${escapeHtml(subject)}</h2><pre>${escapeHtml(text)}</pre>`
  return `<article>
    <p>To ${escapeHtml(recipient)} at ${receivedAt.toLocaleTimeString()}</p>
    ${content}
  </article>`
}

export function renderMailPage(messages: MailMessage[]): string {
  const articles = messages.map(renderMessage).reverse().join("")
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}" />
    <title>Parchi mail</title>
    <style>
      body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; background: #fcf8f3; font-family: system-ui, sans-serif; }
      article { margin: 0.75rem 0; padding: 1rem; border: 1px solid #e7e5e4; border-radius: 12px; background: #fff; }
      p { margin: 0; color: #6b6560; }
      pre { white-space: pre-wrap; }
      strong { font-size: 2rem; letter-spacing: 0.1em; user-select: all; }
    </style>
  </head>
  <body>
    <h1>Mail</h1>
    ${articles || "<p>No mail yet. Request a sign-in code in the app.</p>"}
  </body>
</html>`
}
