import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { isWebAddress, openWebAddress } from './web-links';

interface Props {
  url: string;
  children: ReactNode;
}

/** A link within text. Anything but a web address stays plain text. */
export function WebLink({ url, children }: Props): ReactElement {
  if (!isWebAddress(url)) return <Text>{children}</Text>;
  // A real anchor gives the browser's own menu, middle click and Enter key.
  const opening =
    Platform.OS === 'web'
      ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openWebAddress(url) };
  return (
    <Text role="link" style={styles.link} {...opening}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
