import type { ButtonHTMLAttributes, VNode } from 'preact';
import { Icon, type IconName } from './Icon';

interface Props extends ButtonHTMLAttributes {
  icon: IconName;
  label: string;
  look?: 'tool' | 'send';
}

export function IconButton({ icon, label, look, ...button }: Props): VNode {
  return (
    <button class={`icon-button ${look ?? ''}`} aria-label={label} title={label} {...button}>
      <Icon name={icon} />
    </button>
  );
}
