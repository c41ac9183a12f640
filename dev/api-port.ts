/** The localStorage key with which a browser test points the preview at its own server. */
export const API_PORT_STORAGE_KEY = 'outlap-dev-api-port';
