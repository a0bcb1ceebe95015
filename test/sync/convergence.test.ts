import fc from 'fast-check';
import {selectBooks, selectTips} from '../../src/store/library/selectors';
import {
  selectAppliedMutations,
  selectRejectedMutations,
} from '../../src/store/queue/selectors';
import {EDITS, EVENTS, FAULTS, Simulation} from './support/Simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = SCHEDULE_COUNT * 3000;

const stepArbitrary = fc.record({
  type: fc.oneof(
    {weight: 4, arbitrary: fc.constantFrom(...EDITS)},
    {weight: 3, arbitrary: fc.constant('deliver')},
    {weight: 2, arbitrary: fc.constantFrom(...FAULTS)},
    {weight: 1, arbitrary: fc.constantFrom(...EVENTS)},
  ),
  deviceIndex: fc.nat(1),
  choice: fc.nat(7),
});

const indexById = (rows: {id: string}[]) =>
  new Map(rows.map(row => [row.id, row]));

function expectDevicesToMatchServer({devices, server}: Simulation) {
  for (const device of devices) {
    expect(device.selectState(selectAppliedMutations)).toEqual([]);
    expect(indexById(device.selectState(selectBooks))).toEqual(
      server.account.books,
    );
    expect(indexById(device.selectState(selectTips))).toEqual(
      server.account.tips,
    );
    expect(device.services.crashReporter.reportError).not.toHaveBeenCalledWith(
      expect.any(TypeError),
    );
  }
}

function expectTextsCommittedOnceInOrderOrRejected({
  devices,
  savedTexts,
  committedTexts,
}: Simulation) {
  savedTexts.forEach((texts, deviceIndex) => {
    const rejectedTexts = devices[deviceIndex]
      .selectState(selectRejectedMutations)
      .map(({label}) => label);
    expect(committedTexts.filter(text => texts.includes(text))).toEqual(
      texts.filter(text => !rejectedTexts.includes(text)),
    );
  });
}

function expectDeletedRowsToStayDeleted({
  deletedIds,
  server: {account},
}: Simulation) {
  expect(
    [...deletedIds.values()].filter(
      id => account.books.has(id) || account.tips.has(id),
    ),
  ).toEqual([]);
}

it(
  'converges on two devices through random edits, faults and restarts',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
      async steps => {
        const simulation = new Simulation();
        try {
          await simulation.start();
          for (const step of steps) {
            await simulation.runStep(step);
          }
          await simulation.settle();

          expectDevicesToMatchServer(simulation);
          expectTextsCommittedOnceInOrderOrRejected(simulation);
          expectDeletedRowsToStayDeleted(simulation);

          for (const device of simulation.devices) {
            await device.setOnline(false);
            await device.launchApp();
          }
          expectDevicesToMatchServer(simulation);
        } finally {
          simulation.stop();
        }
      },
    );
    // Without jitter, a schedule has one outcome.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await fc.assert(property, {seed: SEED, numRuns: SCHEDULE_COUNT});
  },
  TIMEOUT_MS,
);
