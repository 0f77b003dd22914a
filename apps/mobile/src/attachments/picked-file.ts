/** A file that the user chose, at an address that may not outlive this run of the app. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** Set once a picture has been decoded. */
  width?: number;
  height?: number;
}

export function pickedFile(uri: string, name: string, mime: string | undefined): PickedFile {
  return { uri, name, mime: mime || 'application/octet-stream' };
}

/** Whether every device can draw this type. Anything else is offered as a download. */
export function isDrawable({ mime }: { mime: string }): boolean {
  return /^image\/(jpeg|png|gif|webp)$/.test(mime);
}
