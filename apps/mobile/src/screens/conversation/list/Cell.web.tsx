import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';

interface Props {
  ref: RefObject<HTMLDivElement>;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: DOMRectReadOnly } }) => void;
  children: ReactNode;
}

/** FlashList places each row twice, and a `View` is slow to take a new inline style. */
export function Cell({ ref, style, onLayout, children }: Props): ReactElement {
  const report = useEffectEvent((layout: DOMRectReadOnly) => onLayout({ nativeEvent: { layout } }));
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && report(entry.contentRect));
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return (
    <div ref={ref} style={{ ...style, display: 'flex' }}>
      {children}
    </div>
  );
}
