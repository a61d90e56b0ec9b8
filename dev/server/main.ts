import { closeOnSignal } from '@heartnote/server/buildServer';
import { runCommand } from '@heartnote/server/startupError';
import { startDevServer } from './startDevServer';

runCommand(async () => closeOnSignal(await startDevServer()));
