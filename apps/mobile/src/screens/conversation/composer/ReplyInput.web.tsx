import { isComposing } from '@live-chat/sync';
import { useLayoutEffect, type ReactElement } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useReplyInputProps, type ReplyInputProps } from './useReplyInputProps';

export function ReplyInput({ inputRef, onSend, ...props }: ReplyInputProps): ReactElement {
  const fit = (): void => {
    if (inputRef.current instanceof HTMLTextAreaElement) fitToText(inputRef.current);
  };
  // After every render: the text, the placeholder and the icons beside it all change the height.
  useLayoutEffect(fit);

  const sendOnEnter = (event: TextInputKeyPressEvent): void => {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    onSend();
  };

  return (
    <TextInput
      ref={inputRef}
      numberOfLines={1}
      enterKeyHint="send"
      onKeyPress={sendOnEnter}
      onLayout={fit}
      {...useReplyInputProps()}
      {...props}
    />
  );
}

function isSendKey(press: { key: string; shiftKey?: boolean; isComposing?: boolean }): boolean {
  return press.key === 'Enter' && !press.shiftKey && !isComposing(press);
}

function fitToText(box: HTMLTextAreaElement): void {
  // Measuring forces two layouts on each keystroke, so a browser that can size the box does it.
  if (CSS.supports('field-sizing', 'content')) {
    box.style.setProperty('field-sizing', 'content');
    return;
  }
  const { style, offsetHeight, scrollTop } = box;
  // The margin holds the box's room while it is measured, or the thread above would scroll.
  Object.assign(style, { marginTop: `${offsetHeight}px`, height: '0' });
  Object.assign(style, { height: `${box.scrollHeight}px`, marginTop: '' });
  box.scrollTop = scrollTop;
}
