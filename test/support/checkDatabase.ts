import { runCommand } from '@heartnote/server/startupError';
import { prepareTemplate } from './databases';

// Runs ahead of the test runners, which would bury an unreachable database under stack traces.
runCommand(prepareTemplate);
