export const APP_URL_PREFIX = 'spokewatch://';
export const PAIRING_PATH = 'pair';
