import which from 'which';

// The defaults differ from `npm run dev`'s ports, so that both can run at once.
export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const METRO_PORT = process.env.E2E_METRO_PORT ?? '8091';

export const API_URL = `http://localhost:${API_PORT}`;
export const METRO_URL = `http://localhost:${METRO_PORT}`;

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? which.sync('chromium');
