import {runCommand} from './commands/runCommand.js';
import {loadConfig} from './config.js';
import {startServer} from './server.js';

await runCommand(async () => {
  const server = await startServer(loadConfig(process.env));
  // The listeners stay installed: npm forwards a terminal's SIGINT a second time.
  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.close();
});
