import { planInForce, type PlanId } from '@live-chat/protocol';
import { useMe } from './useSignedInUser';

/** The plan of the account that the user owns. */
export function usePlan(): PlanId {
  return planInForce(useMe().account, new Date());
}
