import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {vi} from 'vitest';

/** Starts a local SMTP server that keeps what it receives. */
export async function startMailInbox() {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(message => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const findMessageIndex = email =>
    messages.findIndex(message => message.to.text === email);

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    hasMessage: email => findMessageIndex(email) >= 0,

    /** Waits for the next message to `email`, removes it and returns its code. */
    async receiveCode(email) {
      await vi.waitUntil(() => findMessageIndex(email) >= 0, {timeout: 20_000});
      const [message] = messages.splice(findMessageIndex(email), 1);
      return /\d{8}/.exec(message.text)[0];
    },

    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
