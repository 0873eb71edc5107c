/** A JPEG in the temporary directory. Its pixels may still need its EXIF orientation applied. */
export interface ImageFile {
  path: string;
  /** The upright size in pixels. */
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** A smaller image is never enlarged. */
  maxSidePx: number;
  /** JPEG quality in 0..100. */
  quality: number;
}

export interface ImageProcessor {
  /** Reads any format that the system decodes, and leaves the source unchanged. Transparency becomes white. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ImageFile>;
  /** Resolves to the temporary path of the video's first frame. */
  extractVideoFrame(videoPath: string): Promise<string>;
}
