import { memo, type ReactElement } from 'react';
import { iconPaths, type IconName } from './icon-paths';
import { Path, Svg } from './svg';

export type { IconName };

/** On the web, long text beside an icon would otherwise squeeze it. */
const RIGID = { flexShrink: 0 };

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Decoration only: the control or text beside an icon carries its meaning for screen readers. */
export const Icon = memo(function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={RIGID} aria-hidden>
      <Path
        d={iconPaths[name].join('')}
        fill="none"
        stroke={color}
        strokeWidth={size < 18 ? 2 : 1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
