import type { CallOptions } from '../support/api-client';
import { PERSONAS, type Persona, type World } from './world';

/** The status of an answer, or `sees` if it holds the call's secret. */
export type Outcome = number | 'sees';
export type Outcomes = Record<Persona, Outcome>;

export interface Call extends Omit<CallOptions, 'token'> {
  /** Needed unless it is the route's pattern. */
  path?: string;
  /** Something of the owner's account that an entitled caller's answer holds. */
  secret?: string;
}

/** The call is made afresh for each persona, so that one which destroys can bring its own target. */
export type Rule = [outcomes: Outcomes, call?: (world: World) => Call | Promise<Call>];

/** By method and pattern, such as "GET /sites/:siteId". */
export type Rules = Record<string, Rule>;

export const pathOf = (link: string) => link.slice(new URL(link).origin.length);

export const everyone = (outcome: Outcome): Outcomes =>
  Object.fromEntries(PERSONAS.map((persona) => [persona, outcome])) as Outcomes;

const NO_ONE = everyone(401);

export const users = (outcome: Outcome): Outcomes => ({
  ...NO_ONE,
  owner: outcome,
  assigned: outcome,
  unassigned: outcome,
  stranger: outcome,
});

export const keys = (outcome: Outcome, rest = NO_ONE): Outcomes => ({
  ...rest,
  key: outcome,
  strangersKey: outcome,
  membersKey: outcome,
});

export const visitors = (outcome: Outcome, rest = NO_ONE): Outcomes => ({
  ...rest,
  visitor: outcome,
  otherVisitor: outcome,
});

/** For keys, team and billing, which neither a member nor any key may reach. */
export const ownerAlone = (outcome: Outcome, otherUsers: Outcome = 404): Outcomes => ({
  ...users(otherUsers),
  owner: outcome,
});

/** To outsiders a site does not exist, or their list does not hold it. */
export const siteTeam = (outcome: Outcome, outsiders: Outcome = 404): Outcomes => ({
  ...keys(outsiders, users(outsiders)),
  owner: outcome,
  assigned: outcome,
  key: outcome,
});

export const siteOwner = (outcome: Outcome): Outcomes => ({ ...siteTeam(outcome), assigned: 403 });
