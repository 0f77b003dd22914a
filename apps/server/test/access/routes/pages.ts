import { everyone, type Rules } from '../rules';

export const PAGE_RULES: Rules = {
  'OPTIONS *': [everyone(204), () => ({ path: '/sites' })],
  'GET /health': [everyone(200)],
  'GET /openapi.json': [everyone(200)],
  'GET /llms.txt': [everyone(200)],
  'GET /api.md': [everyone(200)],
  'GET /': [everyone(302)],
  'GET /app': [everyone(302)],
  // The server of this test has no built files.
  'GET /app/*': [everyone(404)],
  'GET /bubble.js': [everyone(404)],
  'GET /bubble/*': [everyone(404)],
};
