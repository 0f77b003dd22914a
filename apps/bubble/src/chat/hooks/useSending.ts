import { ApiError } from '@live-chat/protocol';
import { OWN_CONVERSATION } from '@live-chat/sync';
import { useState } from 'preact/hooks';
import { failureText } from '../failure-text';
import { t } from '../strings';
import { useConnection } from './useConnection';

export interface Sending {
  /** Why the last thing could not even be queued. */
  problem: string | undefined;
  type: (text: string) => void;
  sendDraft: () => void;
  sendText: (text: string) => void;
  sendFiles: (picked: Iterable<File>) => void;
}

export function useSending(): Sending {
  const { client, files } = useConnection();
  const [problem, setProblem] = useState<string>();

  function report(error: unknown): void {
    setProblem(error instanceof ApiError ? failureText(error.code) : t.failed);
  }

  function attempt(queueing: Promise<void>): void {
    setProblem(undefined);
    queueing.catch(report);
  }

  /** One at a time, so that they keep their order and only one photo is decoded at once. */
  async function queueFiles(picked: File[]): Promise<void> {
    for (const file of picked) {
      await files
        .keep(file)
        .then((kept) => client.sendFile(OWN_CONVERSATION, kept))
        .catch(report);
    }
  }

  return {
    problem,
    type: (text) => {
      setProblem(undefined);
      client.type(OWN_CONVERSATION, text);
    },
    sendDraft: () => attempt(client.sendDraft(OWN_CONVERSATION)),
    sendText: (text) => attempt(client.sendText(OWN_CONVERSATION, text)),
    sendFiles: (picked) => attempt(queueFiles([...picked])),
  };
}
