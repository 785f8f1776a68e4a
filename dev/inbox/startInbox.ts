import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startLoopbackServer } from '../stack/loopbackServer';
import { getLoopbackUrl, LOOPBACK_HOST } from '../stack/ports';
import { renderInboxPage } from './inboxPage';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: string;
}

interface Inbox {
  /** Serves a page at `/`, and JSON at `/messages?to=<address>`. */
  url: string;
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server that keeps mail in memory and delivers none. */
export async function startInbox(httpPort: number): Promise<Inbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    closeTimeout: 100,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      simpleParser(stream).then(mail => {
        for (const recipient of session.envelope.rcptTo) {
          messages.unshift({
            to: recipient.address,
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || null,
            receivedAt: new Date().toISOString(),
          });
        }
        done();
      }, done);
    },
  });
  smtpServer.on('error', error => console.warn(`Inbox: ${error.message}`));

  const httpServer = await startLoopbackServer(
    httpPort,
    (request, response) => {
      const url = new URL(request.url ?? '/', getLoopbackUrl(httpPort));
      if (url.pathname === '/messages') {
        const to = url.searchParams.get('to');
        const matches = messages.filter(message => !to || message.to === to);
        response.setHeader('Content-Type', 'application/json');
        response.end(JSON.stringify(matches));
      } else {
        response.setHeader('Content-Type', 'text/html; charset=utf-8');
        response.end(renderInboxPage(messages));
      }
    },
  );

  const smtpListener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(smtpListener, 'listening');
  const smtpPort = (smtpListener.address() as AddressInfo).port;

  return {
    url: httpServer.url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    async stop() {
      await httpServer.stop();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
