import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {sessions} from '../src/database/schema/accounts.js';
import {imageFiles} from '../src/database/schema/files.js';
import {findAccount, startServer} from '../src/index.js';
import {runMaintenance} from '../src/maintenance.js';
import {lockAccount} from '../src/records/accountClock.js';
import {buildFinalisedDesign, buildProject} from './support/builders.js';
import {runScript} from './support/commands.js';
import {createJpeg} from './support/images.js';
import {
  createHttpClient,
  PASSWORD,
  useTestServer,
} from './support/testServer.js';
import {holdTransaction} from './support/transactions.js';

const server = useTestServer();

const runAccountCommand = (...commandArguments) =>
  runScript(
    ['src/commands/account.js', ...commandArguments],
    server.environment,
  );

describe('operator commands', () => {
  test('create mails a code with which the owner sets the password', async () => {
    const email = `${randomUUID()}@example.com`;
    await runAccountCommand(
      'create',
      email,
      '--company',
      'Harbour Bathrooms',
      '--until',
      '2099-12-31',
    );
    const code = await server.inbox.receiveCode(email);
    const {body} = await server
      .createClient()
      .post('/auth/reset/confirm')
      .send({email, code, password: PASSWORD});
    expect(body).toMatchObject({
      user: {settings: {companyName: 'Harbour Bathrooms'}},
      subscription: {status: 'active'},
    });
  });

  test('create refuses an address that has an account', async () => {
    const {email} = await server.createAccount();
    expect(
      await runAccountCommand('create', email.toUpperCase()),
    ).toMatchObject({exitCode: 1, stderr: expect.stringContaining('exists')});
  });

  test('subscribe sets the end of the subscription', async () => {
    const account = await server.createAccount();
    await runAccountCommand(
      'subscribe',
      account.email,
      '--until',
      '2020-02-29',
    );
    expect((await account.http.get('/subscription')).body.expiresAt).toBe(
      '2020-02-29T23:59:59.999Z',
    );
  });

  test('subscribe refuses a date that does not exist', async () => {
    const {email} = await server.createAccount();
    expect(
      (await runAccountCommand('subscribe', email, '--until', '2031-02-30'))
        .exitCode,
    ).toBe(1);
  });

  test('delete needs --confirm', async () => {
    const {email} = await server.createAccount();
    await runAccountCommand('delete', email);
    expect(await findAccount(server.database, email)).not.toBeNull();
  });

  test('delete leaves no row and no file of the account', async () => {
    const account = await server.createAccount();
    const {project} = await account.putDesign(buildFinalisedDesign());
    await account
      .uploadImage(
        `/projects/${project.id}/images`,
        randomUUID(),
        await createJpeg(),
      )
      .expect(200);

    await runAccountCommand('delete', account.email, '--confirm');

    const {rows} = await server.database.execute(
      sql`select table_name from information_schema.columns where column_name = 'user_id' and table_schema = 'public'`,
    );
    for (const {table_name: tableName} of rows) {
      expect(
        await server.database.$count(
          sql`${sql.identifier(tableName)}`,
          sql`user_id = ${account.id}`,
        ),
        tableName,
      ).toBe(0);
    }
    expect(
      existsSync(path.join(server.config.imageDirectory, account.id)),
    ).toBe(false);
  });

  test('migrate succeeds on a current database', async () => {
    expect(
      (
        await runScript(['src/commands/migrate.js'], {
          DATABASE_URL: server.config.databaseUrl,
        })
      ).exitCode,
    ).toBe(0);
  });
});

describe('maintenance', () => {
  test('deletes expired sessions and keeps the others', async () => {
    const [expired, current] = [
      await server.createAccount(),
      await server.createAccount(),
    ];
    await server.database
      .update(sessions)
      .set({expiresAt: new Date(0)})
      .where(eq(sessions.userId, expired.id));
    await runMaintenance(server);
    const countSessions = account =>
      server.database.$count(sessions, eq(sessions.userId, account.id));
    expect([
      await countSessions(expired),
      await countSessions(current),
    ]).toEqual([0, 1]);
  });

  test('deletes only the old textures that no product uses', async () => {
    const account = await server.createAccount();
    const {product, project} = await account.putDesign();
    const ids = {
      unused: randomUUID(),
      used: randomUUID(),
      render: randomUUID(),
      recent: randomUUID(),
    };
    const uploadTexture = async id =>
      account.uploadImage(
        `/products/${product.id}/texture`,
        id,
        await createJpeg(),
      );
    await uploadTexture(ids.unused);
    await uploadTexture(ids.used);
    await account.uploadImage(
      `/projects/${project.id}/images`,
      ids.render,
      await createJpeg(),
    );
    await account.putRecord('product', {
      ...product,
      textureUrl: `/images/${ids.used}`,
      clientModifiedAt: 2000,
    });
    await server.database
      .update(imageFiles)
      .set({createdAt: new Date(0)})
      .where(eq(imageFiles.userId, account.id));
    await uploadTexture(ids.recent);

    await runMaintenance(server);

    const statuses = {};
    for (const [name, id] of Object.entries(ids)) {
      statuses[name] = (await account.http.get(`/images/${id}`)).status;
    }
    expect(statuses).toEqual({
      unused: 404,
      used: 200,
      render: 200,
      recent: 200,
    });
  });
});

describe('availability', () => {
  test('shutdown completes a request in progress', async () => {
    const account = await server.createAccount();
    const instance = await startServer(server.config);
    const transaction = await holdTransaction(server.database, connection =>
      lockAccount(connection, account.id),
    );
    const project = buildProject();
    const write = createHttpClient(instance.url)
      .put(`/projects/${project.id}`)
      .auth(account.token, {type: 'bearer'})
      .send(project)
      .then();
    await transaction.waitUntilBlocking();

    const shutdown = instance.close();
    await transaction.commit();

    expect((await write).status).toBe(200);
    await shutdown;
  });

  test('the server recovers after its database connections are terminated', async () => {
    const applicationName = randomUUID();
    const {url} = await server.startInstance({
      DATABASE_URL: `${server.config.databaseUrl}?application_name=${applicationName}`,
    });
    const getHealthStatus = async () =>
      (await createHttpClient(url).get('/health')).status;
    await getHealthStatus();
    await server.database.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where application_name = ${applicationName}`,
    );
    await expect.poll(getHealthStatus).toBe(200);
  });

  test('the health check fails when the database is missing', async () => {
    const {url} = await server.startInstance({
      DATABASE_URL: `${server.config.databaseUrl}_missing`,
    });
    await createHttpClient(url).get('/health').expect(503);
  });
});
