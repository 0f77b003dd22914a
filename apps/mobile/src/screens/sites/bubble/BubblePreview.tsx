import type { BubbleConfig, BubbleTheme } from '@live-chat/protocol/bubble-theme';
import type { ReactElement } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';

const borderOf = ({ border }: BubbleTheme): Pick<ViewStyle, 'borderWidth' | 'borderColor'> => ({
  borderWidth: border.width,
  borderColor: border.color,
});

const painted = ({ fill, text }: BubbleTheme['panel']): TextStyle => ({
  backgroundColor: fill,
  color: text,
});

/** Drawn from the values that the server gives the real bubble, and like it in the system's font. */
export function BubblePreview({ siteName, welcomeMessage, theme }: BubbleConfig): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const { panel, header, accent, radius, shadow } = theme;
  const outline = theme.outlined && borderOf(theme);
  const message = [styles.message, outline, { borderRadius: radius.message }];
  const lift = `${shadow.x}px ${shadow.y}px ${shadow.blur}px ${shadow.color}`;
  return (
    <View role="group" aria-label={t('sites.bubble.preview')} style={styles.stage}>
      <View
        testID="preview-panel"
        style={[
          styles.panel,
          borderOf(theme),
          { backgroundColor: panel.fill, borderRadius: radius.panel, boxShadow: lift },
        ]}
      >
        <Text
          numberOfLines={1}
          style={[
            styles.header,
            painted(header),
            { borderBottomWidth: theme.border.width, borderColor: theme.border.color },
          ]}
        >
          {siteName}
        </Text>
        <View style={styles.body}>
          <Text style={[message, styles.fromTeam, painted(theme.teamMessage)]}>
            {welcomeMessage || t('sites.bubble.usualWelcome')}
          </Text>
          <Text style={[message, styles.fromVisitor, painted(theme.visitorMessage)]}>
            {t('sites.bubble.sampleQuestion')}
          </Text>
          <View style={[styles.composer, borderOf(theme), { borderRadius: radius.control }]}>
            <Text style={[styles.placeholder, { color: theme.mutedText }]}>
              {t('sites.bubble.placeholder')}
            </Text>
            <View
              style={[
                styles.send,
                { backgroundColor: accent.fill },
                outline && { ...outline, borderRadius: radius.control },
              ]}
            >
              <Icon name="arrow-up" size={20} color={accent.text} />
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

const SEND_SIZE = 36;
const TAIL_RADIUS = 6;

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  stage: {
    alignItems: 'center',
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  panel: { width: '100%', maxWidth: size.form, overflow: 'hidden' },
  header: { paddingVertical: 14, paddingHorizontal: 20, fontSize: 17, fontWeight: '600' },
  body: { gap: space.sm, padding: space.md },
  message: {
    maxWidth: '85%',
    paddingVertical: 9,
    paddingHorizontal: 14,
    fontSize: 15,
    lineHeight: 21,
  },
  fromTeam: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS },
  fromVisitor: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  composer: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs, padding: space.xs },
  placeholder: { flex: 1, paddingLeft: space.md, fontSize: 16 },
  send: {
    width: SEND_SIZE,
    height: SEND_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SEND_SIZE / 2,
  },
}));
