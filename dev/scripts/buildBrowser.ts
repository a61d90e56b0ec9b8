import { runCommand } from '@heartnote/server/startupError';
import { DEV_PROJECT, runExpo } from './expo';

runCommand(() => runExpo(['export', '--platform', 'web', ...process.argv.slice(2)], DEV_PROJECT));
