/** Vite forwards this path to the API, so the server needs no CORS policy. */
export const API_PATH = '/api';

/** The proxy drops each API request that carries this cookie. */
export const AIRPLANE_MODE_COOKIE = 'airplaneMode=on';

/** A request to this path closes the open WebSockets to the API. */
export const CLOSE_SOCKETS_PATH = '/close-api-sockets';
