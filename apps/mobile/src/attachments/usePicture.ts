import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTeamClient } from '../hooks/useTeamClient';
import { pictureCache } from './picture-cache';

interface Picture {
  imageProps: Pick<ImageProps, 'source' | 'onError' | 'recyclingKey'>;
  hasFailed: boolean;
  retry: () => void;
}

interface Attempt {
  number: number;
  uri?: string;
  hasFailed?: boolean;
}

const next = ({ number }: Attempt): Attempt => ({ number: number + 1 });

/** Loads from the cache or a signed link. A link that fails may have expired, and is renewed. */
export function usePicture(key: string): Picture {
  const { fileLinks, link } = useTeamClient();
  const [attempt, setAttempt] = useState<Attempt>({ number: 0 });
  const { number, uri, hasFailed = false } = attempt;

  useEffect(() => {
    const locate = async (): Promise<string> =>
      number > 0 ? fileLinks.renew(key) : ((await pictureCache.find(key)) ?? fileLinks.get(key));
    const settle = (outcome: Partial<Attempt>): void =>
      setAttempt((latest) => (latest.number === number ? { number, ...outcome } : latest));
    locate().then(
      (found) => settle({ uri: found }),
      () => settle({ hasFailed: true }),
    );
  }, [fileLinks, key, number]);

  useEffect(() => {
    if (!hasFailed) return;
    return link.store.subscribe(({ online }) => {
      if (online) setAttempt(next);
    });
  }, [hasFailed, link]);

  return {
    hasFailed,
    retry: () => setAttempt(next),
    imageProps: {
      source: uri === undefined ? null : { uri, cacheKey: key },
      recyclingKey: `${key}/${number}`,
      onError: () => setAttempt(number === 0 ? next(attempt) : { number, hasFailed: true }),
    },
  };
}
