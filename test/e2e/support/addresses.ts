// The preview is exported once with these origins. Each worker's Chromium maps them to its own ports.
export const APP_URL = 'http://app.gingham.localhost';
export const API_URL = 'http://api.gingham.localhost';
