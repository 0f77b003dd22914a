/** Where the server serves the website: `experiments.baseUrl` in app.json. */
export const WEBSITE_PATH = __DEV__ ? '' : '/app';
