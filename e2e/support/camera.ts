import { readFileSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

/** Writes a picture as a one-frame video, for Chromium's fake camera. */
export function holdUpToCamera(videoFile, png, whiteMargin = 0) {
  const picture = PNG.sync.read(png);
  const [width, height] = [picture.width, picture.height].map((side) => side + (side % 2) + 2 * whiteMargin);
  const brightness = Buffer.alloc(width * height, 235);
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      const [red, green, blue] = picture.data.subarray(4 * (y * picture.width + x));
      brightness[(whiteMargin + y) * width + whiteMargin + x] =
        16 + 0.257 * red + 0.504 * green + 0.098 * blue;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(videoFile, Buffer.concat([header, brightness, Buffer.alloc((width * height) / 2, 128)]));
}

export async function drawBarcode(format, digits) {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
  });
  const { image } = await writeBarcode(digits, { format, scale: 4 });
  return Buffer.from(await image.arrayBuffer());
}
