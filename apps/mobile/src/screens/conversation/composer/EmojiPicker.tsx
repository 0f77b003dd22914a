import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useStrings } from '../../../i18n';
import { makeStyles } from '../../../theme';

/** Two rows that scroll sideways, to leave the thread its room above an open keyboard. */
const ROWS = [
  '😊 🙂 😀 😂 😉 😍 🤔 😅 😕 😢 😮 😎 🥳 🤗',
  '👍 👋 🙏 ❤️ 🎉 ✅ 📦 🚚 🎁 ⭐ ✨ 👏 👌 🔥',
].map((row) => row.split(' '));

export function EmojiPicker({ onPick }: { onPick: (emoji: string) => void }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.panel}
    >
      <View role="group" aria-label={t('composer.emoji')} style={styles.rows}>
        {ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((emoji) => (
              <Pressable
                key={emoji}
                role="button"
                onPress={() => onPick(emoji)}
                style={({ pressed }) => [styles.key, pressed && styles.pressed]}
              >
                <Text allowFontScaling={false} selectable={false} style={styles.emoji}>
                  {emoji}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  panel: { flexGrow: 0, borderRadius: radius.md, backgroundColor: colors.panel },
  rows: { padding: space.xs },
  row: { flexDirection: 'row' },
  key: {
    // A column is cut off at common phone widths, which shows that the rows scroll.
    width: size.touch + 3,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  pressed: { backgroundColor: colors.selected },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
