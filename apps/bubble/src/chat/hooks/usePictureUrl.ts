import { useEffect, useState } from 'preact/hooks';
import { useConnection } from './useConnection';
import { useStore } from './useStore';

interface PictureUrl {
  url: string | undefined;
  /** Even a fresh link did not load. */
  isBroken: boolean;
  onError: () => void;
}

/** A picture's signed link, renewed once if it fails, and tried again on reconnecting. */
export function usePictureUrl(key: string): PictureUrl {
  const { fileLinks, link } = useConnection().client;
  const { online } = useStore(link.store);
  const [url, setUrl] = useState<string>();
  const [failures, setFailures] = useState(0);

  function onError(): void {
    setUrl(undefined);
    setFailures((count) => count + 1);
  }

  useEffect(() => {
    if (online) setFailures(0);
  }, [online]);

  useEffect(() => {
    if (url || failures > 1) return;
    (failures === 0 ? fileLinks.get(key) : fileLinks.renew(key)).then(setUrl, onError);
  }, [fileLinks, key, url, failures]);

  return { url, isBroken: failures > 1, onError };
}
