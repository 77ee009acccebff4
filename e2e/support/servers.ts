import {readPort} from '../../dev/readPort';

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const PREVIEW_PORT = readPort('PREVIEW_PORT', 5183);
export const BACKEND_PORT = readPort('BACKEND_PORT', 3010);

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;
