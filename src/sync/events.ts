import type {Unsubscribe} from '../services/Unsubscribe';
import {echoReceived} from '../store/sync/slice';
import {syncLibrary, syncNow} from '../store/sync/thunks';
import type {AppThunk} from '../store/types';
import {computeBackoffDelay} from './backoff';
import {startTimer} from './watchState';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** `ready` needs a sync as `changed` does, for the changes made while disconnected. */
const handleMessage =
  (type: 'ready' | 'changed'): AppThunk =>
  (dispatch, getState) => {
    if (type === 'changed' && getState().sync.expectedEchoCount > 0) {
      dispatch(echoReceived());
      dispatch(syncLibrary());
    } else {
      dispatch(syncNow());
    }
  };

/** Keeps a connection to `/events` open until the returned function is called. */
export const subscribeToEvents =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _getState, {services, authSession}) => {
    const url = `${services.config.apiUrl.replace(/^http/, 'ws')}/events`;
    let failureCount = 0;
    /** Closes the socket, or cancels the timer that would reconnect it. */
    let closeConnection: Unsubscribe;

    function openSocket(): void {
      const socket = new WebSocket(url);
      const accessToken = authSession.account?.tokens.accessToken ?? '';
      socket.onopen = () => socket.send(JSON.stringify({accessToken}));
      socket.onmessage = ({data}) => {
        failureCount = 0;
        dispatch(handleMessage(JSON.parse(data).type));
      };
      socket.onclose = ({code}) => {
        if (code === UNAUTHORIZED_CLOSE_CODE) {
          // If the refresh fails, the next connection is refused and tries it again.
          authSession.refreshTokens(accessToken).catch(() => undefined);
        }
        failureCount += 1;
        closeConnection = startTimer(
          openSocket,
          computeBackoffDelay(failureCount),
        );
      };
      closeConnection = () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    }

    openSocket();
    return () => closeConnection();
  };
