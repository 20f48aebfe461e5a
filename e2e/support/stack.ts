import path from 'node:path';

// The defaults are those of `npm run dev`.
const { API_PORT = '8000', PREVIEW_PORT = '5173', SANDBOX_PORT = '8100', DEV_STATE_DIRECTORY } = process.env;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const SANDBOX_URL = `http://127.0.0.1:${SANDBOX_PORT}`;
export const STATE_DIRECTORY = DEV_STATE_DIRECTORY ?? path.resolve(__dirname, '../../.dev');
