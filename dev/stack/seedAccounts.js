import {addYears} from 'date-fns';
import {DEV_ACCOUNTS} from '../accounts';
import {seedDemoAccount} from '../demo/seedDemoAccount';
import {loadServerModule} from './serverModule';

/** Creates the dev accounts that do not exist yet. Existing ones keep their data. */
export async function seedAccounts(database, apiUrl) {
  const {createAccount, findAccount} = loadServerModule();
  for (const login of Object.values(DEV_ACCOUNTS)) {
    if (await findAccount(database, login.email)) {
      continue;
    }
    await createAccount(database, {
      ...login,
      subscriptionExpiresAt: addYears(Date.now(), 1),
    });
    if (login === DEV_ACCOUNTS.demo) {
      await seedDemoAccount(apiUrl, login);
    }
  }
}
