import {spawnSync} from 'node:child_process';

/** Runs `command` with inherited stdio, and exits with its status if it fails. */
export function runCommand(command) {
  const {status} = spawnSync(command, {shell: true, stdio: 'inherit'});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}
