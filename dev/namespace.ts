/** Keeps the dev entry's data apart from a real journal in the same development build. */
export const DEV_NAMESPACE = 'outlap-dev';
