import { crc32, deflateSync } from 'node:zlib';
import type { Canvas } from '@napi-rs/canvas';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_TYPE_NONE = 0;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'ascii'), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Encodes a PNG without an alpha channel, which the canvas encoder always includes. */
export function encodeOpaquePng(canvas: Canvas): Buffer {
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  const rgbData = data.filter((_, index) => index % 4 !== 3);
  const rowLength = width * 3;
  const scanlines = Array.from({ length: height }, (_, y) =>
    Buffer.from([FILTER_TYPE_NONE, ...rgbData.subarray(y * rowLength, (y + 1) * rowLength)]),
  );
  // The three zeros select deflate compression, per-scanline filtering and no interlacing.
  const format = Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(width), encodeUint32(height), format])),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
