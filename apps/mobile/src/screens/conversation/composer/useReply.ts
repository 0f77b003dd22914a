import { LIMITS } from '@live-chat/protocol';
import type { TeamClient } from '@live-chat/sync';
import { useStore } from 'zustand';
import { useFileSize } from '../../../attachments/useFileSize';
import { useSignedInUser } from '../../../hooks/useSignedInUser';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { useStrings } from '../../../i18n';
import { unsentFilesOf } from '../../../stores/unsent-files';
import { FileTray, type TrayFile, type TrayProblem } from './file-tray';

interface Reply {
  text: string;
  files: readonly TrayFile[];
  tray: FileTray;
  /** Sentences to show above the reply box. */
  errors: string[];
  canSend: boolean;
  type: (text: string) => void;
  send: () => void;
}

/** A tray outlives its screen, as a draft does, and goes with the client at sign-out. */
const trays = new WeakMap<TeamClient, Record<string, FileTray>>();

function trayOf(client: TeamClient, userId: string, conversationId: string): FileTray {
  const held = trays.get(client) ?? {};
  trays.set(client, held);
  return (held[conversationId] ??= new FileTray(
    (file) => client.sendFile(conversationId, file),
    unsentFilesOf(userId, conversationId),
  ));
}

/** The unsent text and files of one conversation. */
export function useReply(conversationId: string): Reply {
  const t = useStrings();
  const describe = useProblemWording();
  const client = useTeamClient();
  const tray = trayOf(client, useSignedInUser().id, conversationId);
  const text = useStore(client.drafts.store, (drafts) => drafts[conversationId] ?? '');
  const { files, problems } = useStore(tray.store);

  const { length } = text.trim();
  const isTooLong = length > LIMITS.messageText;
  const canSend = !isTooLong && (length > 0 || files.some((file) => !file.isLeaving));
  const errors = [...new Set(problems.map(describe))];
  if (isTooLong) errors.push(t('composer.tooLong', { length, limit: LIMITS.messageText }));

  return {
    text,
    files,
    tray,
    errors,
    canSend,
    type: (typed) => {
      tray.clearProblems();
      client.type(conversationId, typed);
    },
    send: () => {
      if (!canSend) return;
      tray.clearProblems();
      client.sendDraft(conversationId).catch(() => tray.report({ kind: 'notSaved' }));
      tray.send();
    },
  };
}

function useProblemWording(): (problem: TrayProblem) => string {
  const t = useStrings();
  const maxSize = useFileSize()(LIMITS.attachmentBytes);
  return ({ kind, ...values }) =>
    t(`composer.${kind}`, { ...values, maxSize, maxFiles: LIMITS.attachmentsPerMessage });
}
