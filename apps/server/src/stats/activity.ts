import type { Activity } from '@live-chat/protocol';
import { MINUTE_MS } from '../time';

/** Every time zone's day begins on a quarter of an hour in UTC. */
export const QUARTER_MS = 15 * MINUTE_MS;

export function quarterOf(moment: number): string {
  return new Date(moment - (moment % QUARTER_MS)).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

export function eachMeasure<Value>(
  valueOf: (measure: keyof Activity) => Value,
): Record<keyof Activity, Value> {
  return {
    conversations: valueOf('conversations'),
    messages: valueOf('messages'),
    agentReplies: valueOf('agentReplies'),
    handovers: valueOf('handovers'),
  };
}

export const NO_ACTIVITY: Activity = eachMeasure(() => 0);

export const difference = (later: Activity, earlier: Activity): Activity =>
  eachMeasure((measure) => later[measure] - earlier[measure]);
