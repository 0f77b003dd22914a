import type { Site } from '@live-chat/protocol';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteSite } from '../../hooks/useSites';
import { useStrings } from '../../i18n';
import { openSites } from '../../navigation/actions';

export function DeleteSiteButton({ site }: { site: Site }): ReactElement {
  const t = useStrings();
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const deletion = useDeleteSite(() => {
    close();
    openSites();
  });
  return (
    <>
      <Button variant="danger" label={t('sites.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('sites.deleteTitle', { name: site.name })}
          detail={t('sites.deleteDetail')}
          confirmLabel={t('sites.deleteForGood')}
          call={deletion}
          onConfirm={() => deletion.mutate(site.id)}
          onClose={close}
        />
      )}
    </>
  );
}
