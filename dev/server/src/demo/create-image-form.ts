import sharp from 'sharp';

export interface DemoImage {
  /** A document of 800x400 units. */
  svg: string;
  /** Takes an upright crop from this side instead of a wide one from the centre. */
  cropSide?: 'left' | 'right';
}

/** Rasterizes a drawing into the body of an upload. */
export async function createImageForm({ svg, cropSide }: DemoImage): Promise<FormData> {
  const jpeg = await sharp(Buffer.from(svg))
    .resize(cropSide ? 675 : 1200, 900, { position: cropSide })
    .jpeg({ quality: 92 })
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(jpeg)]));
  return form;
}
