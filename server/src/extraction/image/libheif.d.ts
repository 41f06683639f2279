declare module 'libheif-js/wasm-bundle.js' {
  interface HeifImage {
    handle: object;
    get_width(): number;
    get_height(): number;
    has_alpha_channel(): boolean;
    is_primary(): boolean;
    free(): void;
  }

  interface DecodedImage {
    image: object;
    /** Absent after an error. `data` is a view of the module's memory. */
    channels?: {data: Uint8Array; width: number; height: number; stride: number}[];
    message?: string;
  }

  const libheif: {
    HeifDecoder: new () => {decoder: object; decode(content: Uint8Array): HeifImage[]};
    heif_colorspace: Record<'heif_colorspace_RGB', object>;
    heif_chroma: Record<'heif_chroma_interleaved_RGB' | 'heif_chroma_interleaved_RGBA', object>;
    heif_js_decode_image2(
      handle: object,
      colorspace: object,
      chroma: object,
    ): Promise<DecodedImage> | DecodedImage;
    heif_image_release(image: object): void;
    heif_context_free(context: object): void;
  };
  export default libheif;
}
