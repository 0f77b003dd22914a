import type { VNode } from 'preact';
import { useConnection } from '../hooks/useConnection';
import { useStore } from '../hooks/useStore';
import { fill, t } from '../strings';
import { DetailsForm } from './DetailsForm';

export function HandoverNotice({ seq, isLatest }: { seq: number; isLatest: boolean }): VNode {
  const email = useStore(useConnection().client.store).visitor?.email;
  return (
    <div class="notice" data-seq={seq}>
      <strong>{t.handover}</strong>
      {isLatest && (email ? <p class="muted">{fill(t.willEmail, email)}</p> : <DetailsForm />)}
    </div>
  );
}
