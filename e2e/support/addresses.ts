const API_PORT_OFFSET = 1000;

export const APP_PORT = Number(process.env.APP_PORT ?? 8091);
export const APP_URL = `http://localhost:${APP_PORT}`;

export const API_PORT = APP_PORT + API_PORT_OFFSET;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
