import type { Routing } from 'express-zod-api';
import { getHealth } from '../controllers/server';

/** Every route, under /api. A fixed path goes above a sibling with a parameter. */
export const routing: Routing = {
  // The server
  'get /health': getHealth,

  // Accounts

  // Drivers and rankings

  // Profiles

  // Events

  // Rivals and contests

  // Notebook

  // Operator: results

  // Operator: drivers

  // Operator: contests

  // Operator: backups
};
