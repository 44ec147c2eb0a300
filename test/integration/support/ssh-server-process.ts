import { startSshServer } from '../../../dev/ssh/ssh-server';

process.once('message', async options => {
  const { port } = await startSshServer(options);
  process.send(port);
});
process.once('disconnect', () => process.exit());
