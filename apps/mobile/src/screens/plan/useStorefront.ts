import type { Offer, Purchase } from '@live-chat/protocol';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ACCOUNT_QUERIES } from '../../api/profile';
import type { Entitlement, Outcome } from '../../billing/billing';
import { createLocalBilling, type TestPayment } from '../../billing/local-billing';

export interface Checkout extends Purchase {
  answer: (payment: TestPayment) => void;
}

/** What was last asked for: an offer, or a restore. */
export type Order = Offer | 'restore';

export interface Storefront {
  shelf: UseQueryResult<{ offers: Offer[]; entitlement: Entitlement }>;
  /** Set while the buyer is being asked. */
  checkout: Checkout | null;
  order: Order | undefined;
  isBusy: boolean;
  outcome: Outcome | null;
  error: Error | null;
  place: (order: Order) => void;
}

export function useStorefront(): Storefront {
  const queries = useQueryClient();
  const [checkout, setCheckout] = useState<Checkout | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [billing] = useState(() =>
    createLocalBilling((purchase) =>
      new Promise<TestPayment>((answer) => setCheckout({ ...purchase, answer })).finally(() =>
        setCheckout(null),
      ),
    ),
  );

  const shelf = useQuery({
    queryKey: [...ACCOUNT_QUERIES, 'plans'],
    async queryFn() {
      const [offers, entitlement] = await Promise.all([
        billing.getOffers(),
        billing.currentEntitlement(),
      ]);
      return { offers, entitlement };
    },
  });

  const { mutate, variables, isPending, error } = useMutation({
    async mutationFn(order: Order) {
      setOutcome(null);
      const first = await (order === 'restore'
        ? billing.restore()
        : billing.purchase(order.planId, order.period));
      setOutcome(first);
      if (first.type === 'slow') setOutcome(await first.settled);
    },
    onSuccess: () => queries.invalidateQueries({ queryKey: ACCOUNT_QUERIES }),
    onError: () => setOutcome(null),
  });

  return { shelf, checkout, order: variables, isBusy: isPending, outcome, error, place: mutate };
}
