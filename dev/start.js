// `npm run dev`: the database, mail inbox, server and Metro, until Ctrl-C.
import {spawn} from 'node:child_process';
import path from 'node:path';
import {DEV_ACCOUNTS} from './accounts';
import {getAddresses} from './stack/addresses';
import {createDatabaseIfMissing, getDatabaseUrl} from './stack/database';
import {startMailInbox} from './stack/mailInbox';
import {seedAccounts} from './stack/seedAccounts';
import {
  hasServerPackages,
  loadServerModule,
  ROOT_DIRECTORY,
} from './stack/serverModule';

const addresses = getAddresses(Number(process.env.PORT_OFFSET ?? 0));

// A physical device needs this computer's network address instead of localhost.
const deviceApiUrl = process.env.EXPO_PUBLIC_API_URL;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function prepareDatabase() {
  try {
    const databaseUrl = getDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
  } catch (error) {
    return exitWithMessage(
      `Cannot use PostgreSQL: ${error.message || error.code}.\n` +
        'Start it, and set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/plumbline_dev for a role that may create databases.',
    );
  }
}

async function startApi(databaseUrl) {
  const {
    closeDatabase,
    loadConfig,
    migrateDatabase,
    openDatabase,
    startServer,
  } = loadServerModule();
  const database = openDatabase(databaseUrl);
  await migrateDatabase(database);
  await startServer(
    loadConfig({
      NODE_ENV: 'development',
      DATABASE_URL: databaseUrl,
      HOST: deviceApiUrl ? '0.0.0.0' : '127.0.0.1',
      PORT: String(addresses.ports.api),
      CORS_ORIGINS: addresses.metroUrl,
      IMAGE_DIRECTORY: path.join(
        ROOT_DIRECTORY,
        '.local/images',
        new URL(databaseUrl).pathname,
      ),
      SMTP_URL: `smtp://127.0.0.1:${addresses.ports.smtp}`,
      MAIL_FROM: 'Plumbline <no-reply@plumbline.test>',
      LOG_LEVEL: 'warn',
    }),
  );
  await seedAccounts(database, addresses.apiUrl);
  await closeDatabase(database);
}

function startMetro() {
  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--dev-client',
      '--scheme',
      'com.plumbline.app',
      '--port',
      String(addresses.ports.metro),
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_FOLDER: 'dev/public',
        EXPO_PUBLIC_API_URL: deviceApiUrl ?? addresses.apiUrl,
      },
    },
  );
  metro.on('exit', exitCode => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => metro.kill(signal));
  }
  process.on('exit', () => metro.kill());
}

function printAddresses() {
  const {demo, empty} = DEV_ACCOUNTS;
  console.log(`
  Preview     ${addresses.previewUrl}
  Desktop     ${addresses.apiUrl}/desktop
  API         ${addresses.apiUrl}
  Mail inbox  ${addresses.inboxUrl}
  Metro       ${addresses.metroUrl} (debug builds on a device)

  Sign in as ${demo.email} (demo) or ${empty.email} (empty), password ${demo.password}
  Ctrl-C stops everything.
`);
}

async function startStack() {
  if (!hasServerPackages()) {
    exitWithMessage(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  const databaseUrl = await prepareDatabase();
  await startMailInbox({
    smtpPort: addresses.ports.smtp,
    httpPort: addresses.ports.inbox,
  });
  await startApi(databaseUrl);
  startMetro();
  printAddresses();
}

startStack().catch(error =>
  exitWithMessage(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop that program, or set PORT_OFFSET=10 to shift every port.`
      : error.stack,
  ),
);
