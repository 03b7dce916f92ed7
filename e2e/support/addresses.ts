const E2E_PORT = process.env.E2E_PORT;

/** E2E_PORT selects another database and other ports: that one, the next two and the 25th after. */
export const API_PORT = Number(E2E_PORT ?? 4900);
export const APP_PORT = API_PORT + 2;
export const INSTANCE_NAME = E2E_PORT ? `e2e_${E2E_PORT}` : 'e2e';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const SAMPLE_SITE_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
