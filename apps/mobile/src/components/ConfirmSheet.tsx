import type { ReactElement } from 'react';
import { useStrings } from '../i18n';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  /** What will be lost. */
  detail: string;
  confirmLabel: string;
  /** The state of the call that `onConfirm` makes. */
  call: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. It is open for as long as it is drawn. */
export function ConfirmSheet({ title, ...question }: Props): ReactElement {
  return (
    <Sheet visible title={title} onClose={question.onClose}>
      <Confirmation {...question} />
    </Sheet>
  );
}

/** For a sheet that is already open: iOS presents no modal while it dismisses another. */
export function Confirmation(props: Omit<Props, 'title'>): ReactElement {
  const { detail, confirmLabel, call, onConfirm, onClose } = props;
  const t = useStrings();
  return (
    <>
      <Text tone="secondary">{detail}</Text>
      <InlineError error={call.error} />
      <Button variant="danger" label={confirmLabel} busy={call.isPending} onPress={onConfirm} />
      <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}
