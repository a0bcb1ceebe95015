// Prepares the dev database, then runs the API, the worker and the preview until Ctrl-C.
import concurrently from 'concurrently';
import {runCommand} from './processes.mjs';
import {
  getApiCommand,
  getWorkerCommand,
  PREPARE_DATABASE_COMMAND,
} from './server-commands.js';

const apiPort = Number(process.env.API_PORT ?? 8000);

runCommand(PREPARE_DATABASE_COMMAND);

const {result} = concurrently(
  [
    {
      name: 'api',
      command: `${getApiCommand(
        apiPort,
      )} --reload --reload-dir dawnleaf --reload-dir dev`,
    },
    {name: 'worker', command: getWorkerCommand(apiPort)},
    {name: 'preview', command: 'vite dev/preview'},
  ],
  {killOthersOn: ['success', 'failure'], prefixColors: 'auto'},
);

result.catch(() => process.exit(1));
