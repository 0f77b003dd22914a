import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from '../../../attachments/picked-file';

/** True while files hover over the page. */
export type UseBrowserInput = (
  composer: RefObject<View | null>,
  onFiles: (files: PickedFile[]) => void,
) => boolean;

/** On a phone, files come from the pickers alone and a button never takes the keyboard away. */
export const useBrowserInput: UseBrowserInput = () => false;
