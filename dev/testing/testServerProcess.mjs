// Runs the real server for a test, and executes the commands that testServer.js sends over IPC.
import {
  createAccount,
  loadConfig,
  migrateDatabase,
  openDatabase,
  setSubscription,
  startServer,
} from '../../server/src/index.js';

const getSystemTime = Date.now;
let clockOffsetMs = 0;
Date.now = () => getSystemTime() + clockOffsetMs;

const database = openDatabase(process.env.DATABASE_URL);
await migrateDatabase(database);
const server = await startServer(loadConfig(process.env));

const COMMANDS = {
  createAccount: ({expiresAtMs, ...login}) =>
    createAccount(database, {
      ...login,
      subscriptionExpiresAt: new Date(expiresAtMs),
    }),
  setSubscription: ({userId, expiresAtMs}) =>
    setSubscription(database, userId, new Date(expiresAtMs)),
  setClockOffset({offsetMs}) {
    clockOffsetMs = offsetMs;
  },
};

process.on('message', async ({command, parameters}) => {
  await COMMANDS[command](parameters);
  process.send('done');
});
process.on('disconnect', () => process.exit());
process.send({port: server.port});
