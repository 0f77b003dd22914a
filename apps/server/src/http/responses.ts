import { z } from 'zod';

export const noContent = { 204: z.undefined().describe('Done') };
