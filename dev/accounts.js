const PASSWORD = 'plumbline-dev';

/** The logins that `npm run dev` seeds. */
export const DEV_ACCOUNTS = {
  demo: {email: 'demo@plumbline.test', password: PASSWORD},
  empty: {email: 'empty@plumbline.test', password: PASSWORD},
};
