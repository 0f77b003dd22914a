import { isBilledByShopify } from '@live-chat/protocol';
import type { ReactElement } from 'react';
import { Fetched } from '../../components/Fetched';
import { Page } from '../../components/Page';
import { useStrings } from '../../i18n';
import { closeAccountPage } from '../../navigation/actions';
import { CheckoutSheet } from './CheckoutSheet';
import { CurrentPlan } from './CurrentPlan';
import { Offers } from './Offers';
import { useStorefront } from './useStorefront';

export function PlanScreen(): ReactElement {
  const t = useStrings();
  const store = useStorefront();
  return (
    <Page title={t('plan.title')} onBack={closeAccountPage}>
      <CurrentPlan />
      <Fetched query={store.shelf}>
        {({ offers, entitlement }) =>
          !isBilledByShopify(entitlement, new Date()) && <Offers offers={offers} store={store} />
        }
      </Fetched>
      {store.checkout && <CheckoutSheet {...store.checkout} />}
    </Page>
  );
}
