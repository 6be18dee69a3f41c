import {InvalidArgumentError, program} from 'commander';
import {z} from 'zod';
import {
  createAccount,
  deleteAccount,
  findAccount,
} from '../accounts/accounts.js';
import {createMailer} from '../accounts/mailer.js';
import {sendWelcomeCode} from '../accounts/passwordReset.js';
import {setSubscription} from '../accounts/subscriptions.js';
import {readVariables} from '../config.js';
import {runCommand, runWithDatabase} from './runCommand.js';

function parseEndOfDay(text) {
  if (!z.iso.date().safeParse(text).success) {
    throw new InvalidArgumentError('Expected a date such as 2030-12-31.');
  }
  return new Date(`${text}T23:59:59.999Z`);
}

async function getAccount(database, email) {
  const account = await findAccount(database, email);
  if (!account) {
    throw new Error(`No account has the e-mail address ${email}`);
  }
  return account;
}

async function runCreate(email, {company, until}) {
  const variables = readVariables(process.env, [
    'NODE_ENV',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
  const mailer = createMailer({
    isProduction: variables.NODE_ENV === 'production',
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  });
  await runWithDatabase(async database => {
    const account = await createAccount(database, {
      email,
      companyName: company,
      subscriptionExpiresAt: until,
    });
    console.log(`Created ${account.email}.`);
    await sendWelcomeCode({database, mailer}, account).catch(error => {
      throw new Error(
        `The welcome mail failed (${error.message}). The owner can request a code from the app's sign-in screen.`,
      );
    });
    console.log('Mailed a code for setting the password.');
  });
}

function runSubscribe(email, {until}) {
  return runWithDatabase(async database => {
    const account = await getAccount(database, email);
    await setSubscription(database, account.id, until);
    console.log(`${account.email} is subscribed until ${until.toISOString()}.`);
  });
}

function runDelete(email) {
  const {IMAGE_DIRECTORY} = readVariables(process.env, ['IMAGE_DIRECTORY']);
  return runWithDatabase(async database => {
    const account = await getAccount(database, email);
    await deleteAccount(database, IMAGE_DIRECTORY, account.id);
    console.log(`Deleted ${account.email} with its records and images.`);
  });
}

const UNTIL_OPTION = [
  '--until <date>',
  'last day of the subscription (YYYY-MM-DD, UTC)',
  parseEndOfDay,
];

program
  .command('create <email>')
  .description(
    'Create an account and mail its owner a code for setting the password',
  )
  .option('--company <name>', 'company name')
  .option(...UNTIL_OPTION)
  .action(runCreate);

program
  .command('subscribe <email>')
  .description("Set the end of an account's subscription; a past date ends it")
  .requiredOption(...UNTIL_OPTION)
  .action(runSubscribe);

program
  .command('delete <email>')
  .description('Delete an account with all of its records and images')
  .requiredOption('--confirm', 'confirm that the data cannot be recovered')
  .action(runDelete);

await runCommand(() => program.parseAsync());
