import type { Sharp } from 'sharp';

export interface ArtFile {
  filePath: string;
  renderImage: () => Sharp | Promise<Sharp>;
}
