import { MEMBERS } from '../support/callers';

const callers = { allowed: MEMBERS, isolated: ['otherOrganization'] };

export const routes = {
  'GET /api/reminder-preference': { ...callers, build: () => ({}) },
  'POST /api/reminder-preference': { ...callers, build: () => ({ body: { is_mail_enabled: false } }) },
};
