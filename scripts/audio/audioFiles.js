const { Buffer } = require("node:buffer");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { SAMPLE_RATE } = require("./signal");

const AUDIO_DIRECTORY = path.join(__dirname, "../../assets/audio");
const RAW_FORMAT = ["-t", "f32", "-r", String(SAMPLE_RATE), "-c", "1"];
const MAX_BUFFER_BYTES = 64 * 1024 * 1024;
const WAV_HEADER_BYTES = 44;

/** Runs sox without dither, which keeps its output deterministic, and returns its stdout. */
function runSox(soxArguments, input) {
  return execFileSync("sox", ["-D", "-V1", ...soxArguments], {
    input,
    maxBuffer: MAX_BUFFER_BYTES,
  });
}

/** Returns the samples of the file at `inputPath` after the sox `effects`. */
function readSamples(inputPath, effects) {
  const bytes = runSox([inputPath, ...RAW_FORMAT, "-", ...effects]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

function writeWav(outputPath, samples) {
  runSox([...RAW_FORMAT, "-", "-b", "16", "-e", "signed", outputPath], Buffer.from(samples.buffer));
}

/** Returns the samples of a file from `writeWav`. It does not run sox, so tests can call it. */
function readWav(inputPath) {
  const bytes = Uint8Array.from(fs.readFileSync(inputPath).subarray(WAV_HEADER_BYTES));
  return Float32Array.from(new Int16Array(bytes.buffer), (sample) => sample / 2 ** 15);
}

function encodeMp3(wavPath, outputPath) {
  // Below 64 kbps a frame is too small for the LAME header, by which decoders skip the encoder delay.
  execFileSync("lame", ["--quiet", "-q", "0", "-b", "64", "--resample", "24", wavPath, outputPath]);
}

module.exports = { AUDIO_DIRECTORY, encodeMp3, readSamples, readWav, runSox, writeWav };
