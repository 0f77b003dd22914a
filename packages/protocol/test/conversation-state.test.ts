import { describe, expect, it } from 'vitest';
import { agentStanding, nextState } from '../src';

describe('nextState', () => {
  const wrote = (agent) => ({ type: 'visitor_wrote', agent });
  const handedOver = { type: 'agent_handed_over', reason: 'asked_for_person' };

  it.each([
    [null, wrote('ready'), 'agent', null],
    ['closed', wrote('ready'), 'agent', null],
    [null, wrote('agent_off'), 'human', null],
    ['closed', wrote('agent_not_in_plan'), 'human', null],
    [null, wrote('agent_quota_spent'), 'needs_human', 'quota_spent'],
    ['closed', wrote('agent_quota_spent'), 'needs_human', 'quota_spent'],
    ['agent', wrote('agent_quota_spent'), 'needs_human', 'quota_spent'],
    ['agent', wrote('agent_off'), 'needs_human', 'agent_off'],
    ['agent', handedOver, 'needs_human', 'asked_for_person'],
    ['agent', { type: 'member_stepped_in' }, 'human', null],
    ['needs_human', { type: 'member_stepped_in' }, 'human', null],
    ['closed', { type: 'member_stepped_in' }, 'human', null],
    ['human', { type: 'returned_to_agent' }, 'agent', null],
    ['needs_human', { type: 'returned_to_agent' }, 'agent', null],
    ['agent', { type: 'closed' }, 'closed', null],
    ['human', { type: 'closed' }, 'closed', null],
  ])('moves %s on %o to %s', (from, trigger, to, reason) => {
    expect(nextState(from, trigger)).toEqual({ from, to, reason });
  });

  it.each([
    ['agent', wrote('ready')],
    ['human', wrote('ready')],
    ['needs_human', wrote('agent_quota_spent')],
    ['human', handedOver],
    ['closed', handedOver],
    ['human', { type: 'member_stepped_in' }],
    ['closed', { type: 'returned_to_agent' }],
    ['closed', { type: 'closed' }],
  ])('leaves %s as it is on %o', (from, trigger) => {
    expect(nextState(from, trigger)).toBeNull();
  });
});

describe('agentStanding', () => {
  const now = new Date('2027-03-01T00:00:00Z');
  const creator = {
    plan: 'creator',
    planPeriodEnd: null,
    agentRepliesUsed: 999,
    usageMonth: '2027-03',
  };

  it.each([
    [true, {}, 'ready'],
    [false, {}, 'agent_off'],
    [true, { agentRepliesUsed: 1000 }, 'agent_quota_spent'],
    [true, { agentRepliesUsed: 1000, usageMonth: '2027-02' }, 'ready'],
    [true, { agentRepliesUsed: 1000, plan: 'studio' }, 'ready'],
    [true, { plan: 'free' }, 'agent_not_in_plan'],
    [true, { planPeriodEnd: '2027-02-28T23:59:59Z' }, 'agent_not_in_plan'],
  ])('with the switch %s and %o is %s', (agentEnabled, account, standing) => {
    expect(agentStanding({ agentEnabled }, { ...creator, ...account }, now)).toBe(standing);
  });
});
