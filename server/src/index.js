// The entry point for programs that run the server in their own process.
export {
  createAccount,
  deleteAccount,
  findAccount,
} from './accounts/accounts.js';
export {setSubscription} from './accounts/subscriptions.js';
export {loadConfig} from './config.js';
export {
  closeDatabase,
  migrateDatabase,
  openDatabase,
} from './database/connection.js';
export {startServer} from './server.js';
