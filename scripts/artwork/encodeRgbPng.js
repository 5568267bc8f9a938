const { crc32, deflateSync } = require("node:zlib");

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type, "ascii"), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Encodes opaque RGBA `pixels` as a 24-bit PNG. resvg writes only PNGs with an alpha channel. */
function encodeRgbPng({ width, height, pixels }) {
  // Each scanline starts with a filter-type byte, which stays 0 (none).
  const scanlineLength = 1 + width * 3;
  const scanlines = Buffer.alloc(scanlineLength * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const sourceOffset = (y * width + x) * 4;
      pixels.copy(scanlines, y * scanlineLength + 1 + x * 3, sourceOffset, sourceOffset + 3);
    }
  }
  const header = Buffer.concat([
    encodeUint32(width),
    encodeUint32(height),
    Buffer.from([BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0]),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk("IHDR", header),
    encodeChunk("IDAT", deflateSync(scanlines, { level: 9 })),
    encodeChunk("IEND", Buffer.alloc(0)),
  ]);
}

module.exports = { encodeRgbPng };
