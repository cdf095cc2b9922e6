const MAX_IMAGE_EDGE_PX = 2048;

export const JPEG_QUALITY = 0.85;

interface ImageSize {
  width: number;
  height: number;
}

/** Scales the size down, never up, so that its long edge is at most `MAX_IMAGE_EDGE_PX`. */
export function fitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
