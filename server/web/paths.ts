/** Addresses that are the API's, for which neither the server nor the service worker gives the app. */
export const API_PATH = /^\/(account|auth|dictionary|enrich|health|ocr|sync)([/?]|$)/;

/** Expo writes a hash of the content into these files' names, so they never change. */
export const HASHED_FILE = /[.-][0-9a-f]{32}[^/\\]*$/;
