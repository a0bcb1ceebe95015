// Shell commands of the dev server, for `npm run dev` and the end-to-end tests.
const POETRY_RUN = 'poetry -C server run';

const PREPARE_DATABASE_COMMAND = `${POETRY_RUN} python -m dev.prepare_database`;

function getApiCommand(apiPort) {
  return `${POETRY_RUN} uvicorn dev.api:app --loop asyncio --host 127.0.0.1 --port ${apiPort}`;
}

/** Beat locks its schedule file, so `apiPort` gives each running server its own. */
function getWorkerCommand(apiPort) {
  return (
    `${POETRY_RUN} celery --quiet --app dev.worker worker --pool threads --concurrency 8 ` +
    `--beat --schedule celerybeat-schedule-${apiPort}`
  );
}

module.exports = {getApiCommand, getWorkerCommand, PREPARE_DATABASE_COMMAND};
