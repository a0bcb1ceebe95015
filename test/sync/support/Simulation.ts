import {selectBooks, selectTips} from '../../../src/store/library/selectors';
import {
  addBook,
  addTip,
  discardBook,
  discardTip,
  editBook,
  editTip,
  setTipFavorite,
} from '../../../src/store/library/thunks';
import {selectUndoableMutationId} from '../../../src/store/snackbar/selectors';
import {runSnackbarAction} from '../../../src/store/snackbar/thunks';
import {SNACKBAR_DURATION_MS} from '../../../src/sync/startApp';
import type {FakeRequest, FakeResponse} from '../../support/api/types';
import {advanceTime, createServer, waitUntilIdle} from './fixtures';

export const EDITS = [
  'addBook',
  'editBook',
  'removeBook',
  'addTip',
  'editTip',
  'favoriteTip',
  'removeTip',
  'undo',
] as const;
export const FAULTS = [
  'dropRequest',
  'loseResponse',
  'failWith500',
  'killAfterCommit',
  'killAfterWrite',
  'failWrite',
] as const;
export const EVENTS = [
  'toggleNetwork',
  'restart',
  'advanceTime',
  'expireAccessTokens',
] as const;

export interface Step {
  type: (typeof EDITS | typeof FAULTS | typeof EVENTS)[number] | 'deliver';
  deviceIndex: number;
  /** Chooses a row or a suspended request, or sets the number of requests to deliver. */
  choice: number;
}

interface SuspendedRequest {
  request: FakeRequest;
  resolve: (response: FakeResponse | null) => void;
}

/** Two devices whose requests wait until a step delivers or fails them. */
export class Simulation {
  readonly server = createServer({tipCount: 2});
  readonly devices = [this.server.createDevice(), this.server.createDevice()];
  /** The texts that each device saved, in order. Every text is unique. */
  readonly savedTexts: string[][] = [[], []];
  /** The texts that the server wrote, in order. */
  readonly committedTexts: string[] = [];
  /** Deleted row id by mutation, without the deletions that were undone. */
  readonly deletedIds = new Map<string, string>();
  private readonly suspendedRequests: SuspendedRequest[][] = [[], []];

  async start() {
    for (const [deviceIndex, device] of this.devices.entries()) {
      await device.launchApp();
      device.sendRequest = request =>
        new Promise(resolve =>
          this.suspendedRequests[deviceIndex].push({request, resolve}),
        );
    }
  }

  async runStep(step: Step) {
    await this.runEdit(step);
    await this.runFault(step);
    await this.runEvent(step);
    await waitUntilIdle();
  }

  /** Restores the network and lets the app's own timers and events finish the sync. */
  async settle() {
    for (const [deviceIndex, device] of this.devices.entries()) {
      device.sendRequest = request => this.sendToServer(request);
      await this.deliverRequests(deviceIndex, Infinity);
      await device.setOnline(true);
    }
    // Two backoff periods: `/events` can be refused once before it has a new token.
    await advanceTime(120_000);
  }

  stop() {
    this.devices.forEach(device => device.killApp());
    this.server.api.close();
  }

  private async runEdit({type, deviceIndex, choice}: Step) {
    const device = this.devices[deviceIndex];
    const books = device.selectState(selectBooks);
    const tips = device.selectState(selectTips);
    const book = books[choice % books.length];
    const tip = tips[choice % tips.length];
    const createText = () => {
      const texts = this.savedTexts[deviceIndex];
      texts.push(`Text ${texts.length} from device ${deviceIndex}`);
      return texts.at(-1)!;
    };

    if (type === 'addBook') {
      await device.dispatch(addBook({title: createText(), status: 'read'}));
    } else if (type === 'editBook' && book) {
      await device.dispatch(editBook(book.id, {title: createText()}));
    } else if (type === 'removeBook' && book) {
      await device.dispatch(discardBook(book.id));
      this.deletedIds.set(book.id, book.id);
    } else if (type === 'addTip' && book) {
      await device.dispatch(addTip({bookId: book.id, text: createText()}));
    } else if (type === 'editTip' && tip) {
      await device.dispatch(editTip(tip.id, {text: createText()}));
    } else if (type === 'favoriteTip' && tip) {
      await device.dispatch(setTipFavorite(tip.id, !tip.isFavorite));
    } else if (type === 'removeTip' && tip) {
      await device.dispatch(discardTip(tip.id));
      this.deletedIds.set(
        device.selectState(selectUndoableMutationId)!,
        tip.id,
      );
    } else if (type === 'undo') {
      this.deletedIds.delete(device.selectState(selectUndoableMutationId)!);
      await device.dispatch(runSnackbarAction());
    }
  }

  private async runFault({type, deviceIndex, choice}: Step) {
    const device = this.devices[deviceIndex];
    const requests = this.suspendedRequests[deviceIndex];
    if (!FAULTS.includes(type) || requests.length === 0) {
      return;
    }
    const [{request, resolve}] = requests.splice(choice % requests.length, 1);
    const {storage} = device.services;
    const {setMany} = storage;

    if (type === 'dropRequest') {
      resolve(null);
    } else if (type === 'failWith500') {
      resolve({status: 500});
    } else if (type === 'loseResponse') {
      await this.sendToServer(request);
      resolve(null);
    } else if (type === 'killAfterCommit') {
      await this.sendToServer(request);
      await this.restartApp(deviceIndex);
    } else if (type === 'failWrite') {
      storage.setMany = () => Promise.reject(new Error('Storage is full'));
      resolve(await this.sendToServer(request));
      await waitUntilIdle();
      storage.setMany = setMany;
    } else {
      storage.setMany = entries =>
        setMany.call(storage, entries).then(device.killApp);
      resolve(await this.sendToServer(request));
      await waitUntilIdle();
      storage.setMany = setMany;
      await this.restartApp(deviceIndex);
    }
  }

  private async runEvent({type, deviceIndex, choice}: Step) {
    const device = this.devices[deviceIndex];
    if (type === 'deliver') {
      await this.deliverRequests(deviceIndex, choice + 1);
    } else if (type === 'toggleNetwork') {
      await device.setOnline(
        !device.services.networkMonitor.isOnline.getValue(),
      );
    } else if (type === 'restart') {
      await this.restartApp(deviceIndex);
    } else if (type === 'advanceTime') {
      jest.advanceTimersByTime(SNACKBAR_DURATION_MS);
    } else if (type === 'expireAccessTokens') {
      this.server.api.accessTokens.clear();
    }
  }

  // The killed app's suspended requests stay, because a request can reach the server late.
  private restartApp(deviceIndex: number) {
    return this.devices[deviceIndex].launchApp();
  }

  private async deliverRequests(deviceIndex: number, maxCount: number) {
    const requests = this.suspendedRequests[deviceIndex];
    for (let count = 0; count < maxCount && requests.length > 0; count++) {
      const {request, resolve} = requests.shift()!;
      resolve(await this.sendToServer(request));
      await waitUntilIdle();
    }
  }

  private async sendToServer(request: FakeRequest) {
    // Small pages let other steps run in the middle of a pull.
    const response = await this.server.api.handleRequest({
      ...request,
      query: {...request.query, limit: '3'},
    });
    const text = request.body?.text ?? request.body?.title;
    // The fake server answers a repeated idempotency key without a body.
    if (text && response?.status === 200 && response.body) {
      this.committedTexts.push(text);
    }
    return response;
  }
}
