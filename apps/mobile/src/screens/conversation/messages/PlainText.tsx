import { splitLinks } from '@live-chat/sync';
import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { WebLink } from '../WebLink';

/** Hebrew, Arabic and their neighbours come before any Latin, Greek or Cyrillic letter. */
const STARTS_RIGHT_TO_LEFT = /^[^a-z\u00c0-\u058f]*?[\u05d0-\u08ff]/i;

interface Props {
  text: string;
  isInverted?: boolean;
  style?: TextStyle;
}

/** Text exactly as it was written, with its web addresses as links. */
export const PlainText = memo(function PlainText({ text, isInverted, style }: Props) {
  return (
    <Text
      selectable
      tone={isInverted ? 'own' : 'primary'}
      weight={isInverted ? 'regular' : 'light'}
      style={[style, STARTS_RIGHT_TO_LEFT.test(text) && styles.rightToLeft]}
    >
      {splitLinks(text).map((run, index) =>
        run.url === undefined ? (
          run.text
        ) : (
          <WebLink key={index} url={run.url}>
            {run.text}
          </WebLink>
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({ rightToLeft: { writingDirection: 'rtl' } });
