import type { ChannelAlert } from '@live-chat/protocol';
import type { ConversationsState } from '@live-chat/sync';
import { useEffect, useEffectEvent } from 'react';
import { useIsForeground } from '../hooks/useIsForeground';
import { useSignedInUser } from '../hooks/useSignedInUser';
import { useTeamClient } from '../hooks/useTeamClient';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useStrings, type Translate } from '../i18n';
import { openAccountPage, openConversation } from '../navigation/actions';
import { useOpenConversationId } from '../navigation/useOpenConversationId';
import { readAlertSwitches } from './alert-switches';
import { LocalPushGateway } from './local-push-gateway';
import { notifier } from './notifier';
import type { Push } from './push-gateway';

/** The Inbox shows the same news, so a system that refuses one of these calls loses nothing. */
function attempt(call: Promise<void>): void {
  call.catch((error: unknown) => console.warn('A notification call failed', error));
}

/** The `conversationId` of a channel's notification. The service worker knows it too. */
const CHANNELS = 'channels';

async function show(kind: 'visitors' | 'channels', push: Push, t: Translate): Promise<void> {
  const switches = await readAlertSwitches();
  if (!switches[kind] || (await notifier.readPermission()) !== 'granted') return;
  await notifier.show(switches.previews ? push : { ...push, body: t('settings.hiddenText') });
}

function followTap(target: string): void {
  if (target === CHANNELS) openAccountPage('Developer');
  else openConversation(target);
}

/** Notifications, the icon's badge and the browser's title, for as long as someone is signed in. */
export function useVisitorAlerts(): void {
  useNotifications();
  useChannelNotifications();
  useDismissalOnceRead();

  const unread = useUnreadCount();
  useEffect(() => attempt(notifier.showUnreadCount(unread)), [unread]);

  useEffect(() => {
    const stopFollowingTaps = notifier.onTap(followTap);
    return () => {
      stopFollowingTaps();
      attempt(notifier.showUnreadCount(0));
      attempt(notifier.dismiss(() => true));
    };
  }, []);
}

function useNotifications(): void {
  const t = useStrings();
  const client = useTeamClient();
  const { id: token } = useSignedInUser();
  const openId = useOpenConversationId();
  const isForeground = useIsForeground();

  const announce = useEffectEvent((push: Push) => {
    if (!isForeground || push.conversationId !== openId) attempt(show('visitors', push, t));
  });

  useEffect(() => {
    const gateway = new LocalPushGateway(client, t);
    const stopReceiving = gateway.onReceive((push) => announce(push));
    attempt(notifier.prepare(t('inbox.alerts.channel')));
    attempt(gateway.register(token));
    return () => {
      stopReceiving();
      attempt(gateway.unregister(token));
    };
  }, [client, t, token]);
}

function useChannelNotifications(): void {
  const t = useStrings();
  const { link } = useTeamClient();
  const announce = useEffectEvent(({ entryId, channelName, preview }: ChannelAlert) => {
    const push = { id: entryId, conversationId: CHANNELS, title: channelName, body: preview };
    attempt(show('channels', push, t));
  });
  useEffect(() => link.on('channel:entry', (alert) => announce(alert)), [link]);
}

/** Read on any of the team's devices, or lost with its site: its notifications are old news. */
function useDismissalOnceRead(): void {
  const { conversations } = useTeamClient();
  useEffect(
    () =>
      conversations.store.subscribe((now, before) => {
        const settled = new Set(
          [...before.keys()].filter((id) => isUnread(before, id) && !isUnread(now, id)),
        );
        if (settled.size > 0) attempt(notifier.dismiss((id) => settled.has(id)));
      }),
    [conversations],
  );
}

function isUnread(conversations: ConversationsState, id: string): boolean {
  return (conversations.get(id)?.unreadForTeam ?? 0) > 0;
}
