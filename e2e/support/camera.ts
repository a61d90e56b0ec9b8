import { readFileSync, writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a one-frame video with the picture in its middle, for Chromium's fake camera. */
export function holdUpToCamera(videoFile, png) {
  const { width, height, data } = PNG.sync.read(png);
  const [left, top] = [(WIDTH - width) >> 1, (HEIGHT - height) >> 1];
  const brightness = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const [red, green, blue] = data.subarray(4 * (y * width + x));
      brightness[(top + y) * WIDTH + left + x] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(videoFile, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
}

export async function drawBarcode(format, digits) {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
  });
  const { image } = await writeBarcode(digits, { format, scale: 4 });
  return Buffer.from(await image.arrayBuffer());
}
