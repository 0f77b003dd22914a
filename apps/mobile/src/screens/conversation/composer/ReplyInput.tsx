import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useReplyInputProps, type ReplyInputProps } from './useReplyInputProps';

/** On a phone the box grows by itself, and Return breaks the line. */
export function ReplyInput({ inputRef, onSend, ...props }: ReplyInputProps): ReactElement {
  return <TextInput ref={inputRef} {...useReplyInputProps()} {...props} />;
}
