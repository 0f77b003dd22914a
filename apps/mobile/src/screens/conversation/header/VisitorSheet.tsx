import { primaryLanguage } from '@live-chat/protocol';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useDateLocale, useLocale, useStrings } from '../../../i18n';
import { visitorLabel } from '../../inbox/visitor-label';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { WebLink } from '../WebLink';
import { useConversationSite } from './useConversationSite';
import { useStateAction } from './useStateAction';

interface Props {
  conversationId: string;
  onClose: () => void;
}

export function VisitorSheet({ conversationId, onClose }: Props): ReactElement | null {
  const t = useStrings();
  const locale = useLocale();
  const dateLocale = useDateLocale();
  const now = useNow();
  const isOffline = useIsOffline();
  const action = useStateAction(conversationId);
  const conversation = useConversation(conversationId, (whole) => whole);
  const site = useConversationSite(conversationId);
  if (!conversation) return null;

  const { visitor } = conversation;
  const lastSeenAt = Math.min(Date.parse(visitor.lastSeenAt), now - 1000);
  return (
    <Sheet visible title={visitorLabel(visitor, t)} onClose={onClose}>
      <Detail label={t('conversation.visitor.email')}>
        {visitor.email ?? t('conversation.visitor.noEmail')}
      </Detail>
      <Detail label={t('conversation.visitor.page')}>
        <WebLink url={visitor.currentPageUrl}>{visitor.currentPageUrl}</WebLink>
      </Detail>
      {site && <Detail label={t('conversation.visitor.site')}>{site.name}</Detail>}
      <Detail label={t('conversation.visitor.language')}>
        {languageName(visitor.language, locale)}
      </Detail>
      <Detail label={t('conversation.visitor.lastSeen')}>
        {visitor.online && !isOffline
          ? t('conversation.visitor.online')
          : formatDistanceStrict(lastSeenAt, now, { addSuffix: true, locale: dateLocale })}
      </Detail>
      {conversation.state !== 'closed' && !site?.readOnly && (
        <>
          <Button
            variant="outline"
            label={t('conversation.close')}
            disabled={isOffline}
            busy={action.isPending}
            onPress={() => action.mutate('close', { onSuccess: onClose })}
          />
          <Text variant="caption" tone="secondary">
            {t(isOffline ? 'conversation.needsConnection' : 'conversation.closeHint')}
          </Text>
          <InlineError error={action.error} />
        </>
      )}
    </Sheet>
  );
}

function Detail({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </View>
  );
}

/** Hermes has no `Intl.DisplayNames`, so a phone shows the code. */
function languageName(tag: string, locale: string): string {
  const code = primaryLanguage(tag);
  if (!('DisplayNames' in Intl)) return code.toUpperCase();
  return new Intl.DisplayNames(locale, { type: 'language' }).of(code) ?? code;
}
