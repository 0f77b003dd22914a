import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../i18n';
import { Button } from './Button';

export function CopyButton({ text }: { text: string }): ReactElement {
  const t = useStrings();
  const [isCopied, setCopied] = useState(false);
  return (
    <Button
      compact
      variant="outline"
      label={t(isCopied ? 'common.copied' : 'common.copy')}
      onPress={() => void setStringAsync(text).then(setCopied)}
    />
  );
}
