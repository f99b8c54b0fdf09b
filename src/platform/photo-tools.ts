import type { Rectangle } from '@tonelle/engine/capture/rectangle';
import type { ImageSize } from '@tonelle/engine/schemas/primitives';

/** An upright image in a temporary file. */
export interface Photo extends ImageSize {
  uri: string;
}

export interface PhotoTools {
  /** Resolves with the URI of a temporary copy, or with null when the member cancels. */
  pickFromGallery: () => Promise<string | null>;
  /** Decodes the file to get its upright size. Rejects when it is not an image. */
  openPhoto: (uri: string) => Promise<Photo>;
  /** Crops, scales to `width` and encodes as JPEG, whatever the format of `photo`. */
  renderJpeg: (photo: Photo, crop: Rectangle, width: number) => Promise<Photo>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  deleteTemporaryFile: (uri: string) => void;
}
