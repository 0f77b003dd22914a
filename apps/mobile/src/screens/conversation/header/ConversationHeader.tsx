import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { HeaderBar } from '../../../components/HeaderBar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { visitorLabel } from '../../inbox/visitor-label';
import { useConversation } from '../useConversation';
import { useIsOffline } from '../useIsOffline';
import { useConversationSite } from './useConversationSite';
import { VisitorSheet } from './VisitorSheet';

interface Props {
  conversationId: string;
  onBack?: () => void;
}

/** The site's name stands beside it, so the host would only use up the line. */
const pathOf = (url: string): string => url.replace(/^https?:\/\/[^/?#]*\/?/i, '/');

export function ConversationHeader({ conversationId, onBack }: Props): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const about = useConversation(conversationId, ({ visitor }) => ({
    name: visitorLabel(visitor, t),
    email: visitor.email,
    page: pathOf(visitor.currentPageUrl),
    isPresent: visitor.online && !isOffline,
  }));
  const siteName = useConversationSite(conversationId)?.name;

  return (
    <HeaderBar>
      {onBack && <IconButton icon="back" label={t('common.back')} onPress={() => onBack()} />}
      {about && (
        <>
          <Pressable
            tabIndex={-1}
            onPress={() => setSheetOpen(true)}
            style={({ pressed }) => [
              styles.about,
              !onBack && styles.indented,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.line}>
              <Text
                role="heading"
                weight="bold"
                numberOfLines={1}
                style={[styles.name, about.email !== null && styles.nameBeforeEmail]}
              >
                {about.name}
              </Text>
              {about.isPresent && (
                <View role="img" aria-label={t('conversation.visitor.online')} style={styles.dot} />
              )}
              <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.rest}>
                {about.email}
              </Text>
            </View>
            <View style={styles.place}>
              <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.site}>
                {siteName}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.rest}>
                {siteName === undefined ? about.page : `\u00A0· ${about.page}`}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon="more"
            label={t('conversation.menu')}
            onPress={() => setSheetOpen(true)}
          />
          {isSheetOpen && (
            <VisitorSheet conversationId={conversationId} onClose={() => setSheetOpen(false)} />
          )}
        </>
      )}
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  about: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  indented: { marginLeft: space.md },
  pressed: { opacity: 0.6 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  name: { flexShrink: 1, lineHeight: 22 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    alignSelf: 'center',
    backgroundColor: colors.presence,
  },
  place: { flexDirection: 'row' },
  // A long name leaves room for the email, and a long site name for the page.
  nameBeforeEmail: { maxWidth: '60%' },
  site: { maxWidth: '50%' },
  rest: { flex: 1 },
}));
