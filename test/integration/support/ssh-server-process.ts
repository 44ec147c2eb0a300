import { startSshServer } from '../../../dev/ssh/ssh-server';
import { startPromptingSshServer } from './prompting-ssh-server';

process.once('message', async options => {
  const startServer = options.rounds ? startPromptingSshServer : startSshServer;
  const { port } = await startServer(options);
  process.send(port);
});
process.once('disconnect', () => process.exit());
