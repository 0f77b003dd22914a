import { ApiError, LIMITS } from '@live-chat/protocol';
import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { useConnection } from '../hooks/useConnection';
import { useStore } from '../hooks/useStore';
import { t } from '../strings';

interface Props {
  /** Without the name, the form is only there for the email, which it then requires. */
  asksName?: boolean;
  onSaved?: () => void;
}

export function DetailsForm({ asksName, onSaved }: Props): VNode {
  const { client } = useConnection();
  const { visitor } = useStore(client.store);
  // Only what was edited is sent, so an untouched field erases nothing.
  const [edits, setEdits] = useState<{ name?: string; email?: string }>({});
  const [problem, setProblem] = useState<string>();
  const nameField = useRef<HTMLInputElement>(null);

  useLayoutEffect(() => nameField.current?.focus(), []);

  function save(event: Event): void {
    event.preventDefault();
    setProblem(undefined);
    const changes = Object.entries(edits).map(([key, text]) => [key, text.trim() || null] as const);
    client.introduce(Object.fromEntries(changes)).then(onSaved, (error: unknown) => {
      const isInvalid = error instanceof ApiError && error.code === 'invalid_input';
      setProblem(isInvalid ? t.badEmail : t.failed);
    });
  }

  const field = (key: 'name' | 'email'): object => ({
    autocomplete: key,
    value: edits[key] ?? visitor?.[key] ?? '',
    onInput: ({ currentTarget }: { currentTarget: HTMLInputElement }) =>
      setEdits({ ...edits, [key]: currentTarget.value }),
  });

  return (
    <form class="details" onSubmit={save}>
      <p class="muted">{t.whyEmail}</p>
      {asksName && (
        <label>
          {t.name}
          <input ref={nameField} dir="auto" maxLength={LIMITS.name} {...field('name')} />
        </label>
      )}
      <div class="field-with-button">
        <label>
          {t.email}
          <input type="email" required={!asksName} {...field('email')} />
        </label>
        <button class="button">{t.save}</button>
      </div>
      {problem && (
        <p class="error" role="alert">
          {problem}
        </p>
      )}
    </form>
  );
}
