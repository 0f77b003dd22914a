import { html } from '../html/html';

/** Adds forms to the style that all of the server's pages share. */
export const FORM_STYLE = html`<style>
  form {
    display: grid;
    gap: 12px;
  }
  button {
    border: 0;
    font: inherit;
    cursor: pointer;
  }
  label {
    display: grid;
    gap: 4px;
  }
  input {
    min-width: 0;
    padding: 13px 16px;
    border: 1px solid var(--secondary);
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
  }
  h2 {
    margin: 20px 0 0;
    font-size: 18px;
    font-weight: 600;
  }
  [role='alert'],
  [role='status'] {
    padding: 12px 16px;
    border-left: 3px solid #efa04e;
    background: var(--surface);
    color: inherit;
  }
</style>`;
