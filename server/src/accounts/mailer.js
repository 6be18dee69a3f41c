import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

export function createMailer({smtpUrl, mailFrom, isProduction}) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      requireTLS: isProduction,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: mailFrom},
  );
  const pendingDeliveries = new Set();

  return {
    /** @param {{to: string, subject: string, text: string}} message */
    async sendMail(message) {
      const delivery = transport.sendMail(message);
      pendingDeliveries.add(delivery);
      try {
        await delivery;
      } finally {
        pendingDeliveries.delete(delivery);
      }
    },

    async close() {
      await Promise.allSettled(pendingDeliveries);
      transport.close();
    },
  };
}
