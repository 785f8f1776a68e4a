import type { InboxMessage } from './startInbox';

const VISIBLE_MESSAGE_COUNT = 25;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

function renderMessage(message: InboxMessage): string {
  const body = message.html ?? `<pre>${escapeHtml(message.text)}</pre>`;
  return `<article>
    <h2>${escapeHtml(message.subject)}</h2>
    <p>To ${escapeHtml(message.to)}, ${message.receivedAt}</p>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${escapeHtml(`<base target="_blank">${body}`)}"></iframe>
  </article>`;
}

/** Renders the newest of `messages`, which are ordered newest first. */
export function renderInboxPage(messages: InboxMessage[]): string {
  const articles = messages.slice(0, VISIBLE_MESSAGE_COUNT).map(renderMessage);
  return `<!doctype html>
<html lang="en">
  <title>Tallywell dev inbox</title>
  <style>
    body { font-family: system-ui; max-width: 44rem; margin: 2rem auto; }
    iframe { width: 100%; height: 30rem; border: 1px solid #ccd; }
  </style>
  <h1>Dev inbox</h1>
  ${articles.join('') || '<p>No mail yet. Reload after the app sends one.</p>'}
</html>`;
}
