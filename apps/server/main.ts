import { fileURLToPath } from 'node:url';
import { systemClock } from '@fti/domain/time';
import { readConfig } from './src/config';
import { startServer } from './src/server';
import { runEntryPoint } from './src/startup-error';

await runEntryPoint(async () => {
  const webDirectory = fileURLToPath(new URL('../mobile/dist', import.meta.url));
  const server = await startServer({
    config: { ...readConfig(process.env), webDirectory },
    clock: systemClock,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
});
