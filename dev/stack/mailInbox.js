import {once} from 'node:events';
import express from 'express';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

function formatMessage({to, subject, text}) {
  return `To: ${to}\nSubject: ${subject}\n\n${text}`;
}

/** Accepts mail on `smtpPort`, and lists it on `httpPort`, newest first: as text at / and as JSON at /messages. */
export async function startMailInbox({smtpPort, httpPort}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData(stream, _session, callback) {
      simpleParser(stream).then(({to, subject, text}) => {
        messages.unshift({to: to.text, subject, text});
        callback();
      }, callback);
    },
  });
  const httpServer = express()
    .get('/', (_request, response) =>
      response
        .type('text')
        .send(
          messages.map(formatMessage).join('\n\n----------\n\n') ||
            'No mail yet.',
        ),
    )
    .get('/messages', (_request, response) => response.json(messages))
    .listen(httpPort, '127.0.0.1');
  await Promise.all([
    once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening'),
    once(httpServer, 'listening'),
  ]);
}
