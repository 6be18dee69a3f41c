import {randomUUID} from 'node:crypto';
import {addYears} from 'date-fns';
import {buildDemoDesign} from '../../dev/demo/buildDemoDesign';
import {buildDemoProducts} from '../../dev/demo/catalogue';
import {createSeedClient} from '../../dev/demo/createSeedClient';
import {seedDemoAccount} from '../../dev/demo/seedDemoAccount';
import {loadServerModule} from '../../dev/stack/serverModule';
import {TEST_STACK} from './stack';

/** Creates an empty account with an active subscription, and functions that seed it through the API. */
export async function createTestAccount() {
  const {closeDatabase, createAccount, openDatabase} = loadServerModule();
  const login = {
    email: `${randomUUID().slice(0, 8)}@plumbline.test`,
    password: randomUUID(),
  };
  const database = openDatabase(TEST_STACK.databaseUrl);
  const {id} = await createAccount(database, {
    ...login,
    subscriptionExpiresAt: addYears(Date.now(), 1),
  });
  await closeDatabase(database);
  const client = await createSeedClient(TEST_STACK.apiUrl, login);

  return {
    id,
    ...login,
    client,
    /** Seeds the whole demo: company, priced catalogue and four projects. */
    seedDemo: () => seedDemoAccount(TEST_STACK.apiUrl, login),
    seedCatalogue: () => client.putRecords('product', buildDemoProducts(id)),
    /** Seeds one project, for "Hartley" by default. `room` is as in buildDemoDesign. */
    async seedProject(room, {project, quote} = {}) {
      const design = buildDemoDesign(room, id);
      await client.putProject({design, project, quote});
      return design;
    },
  };
}
