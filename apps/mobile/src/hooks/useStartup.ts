import { useEffect, useState } from 'react';
import { sessionKeeper } from '../api/http';
import { clearAddressBar, watchLinks } from '../config/incoming-links';
import { loadChosenServer } from '../stores/chosen-server';
import { receiveLink } from '../stores/link-sign-in';
import { followSession } from '../stores/running-client';

/** Reads what the device remembers, and only then any sign-in or invite link. True once it has. */
export function useStartup(): boolean {
  const [isRestored, setRestored] = useState(false);
  const [isStarted, setStarted] = useState(false);

  useEffect(() => {
    void Promise.allSettled([sessionKeeper.load(), loadChosenServer()]).then(() =>
      setRestored(true),
    );
  }, []);

  useEffect(() => {
    if (!isRestored) return;
    const stops = [followSession(), watchLinks(receiveLink), clearAddressAtSignOut()];
    setStarted(true);
    return () => stops.forEach((stop) => stop());
  }, [isRestored]);

  return isStarted;
}

/** The next user must not land on the last one's page. */
function clearAddressAtSignOut(): () => void {
  return sessionKeeper.store.subscribe(({ session }, before) => {
    if (before.session && !session) clearAddressBar();
  });
}
