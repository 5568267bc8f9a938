const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { encodeMp3, readSamples, writeWav } = require("./audioFiles");
const { LINES, PRONUNCIATIONS } = require("./lines");
const { fadeEdges, normalizeLevel, padOneShot } = require("./signal");

const VOICE_RMS_DB = -18;

const TRIM_START = "silence 1 0.005 -48d";
const SOX_EFFECTS = [
  "gain -6 highpass 90 equalizer 3000 1q 4 gain -n -3",
  `${TRIM_START} reverse ${TRIM_START} reverse`,
  "compand 0.002,0.06 6:-70,-70,-24,-24,0,-13 0 -20 0.004",
]
  .join(" ")
  .split(" ");

function formatLexiconEntry([word, syllables]) {
  const formattedSyllables = syllables.map(([phones, stress]) => `((${phones}) ${stress})`);
  return `(lex.add.entry '("${word}" nil (${formattedSyllables.join(" ")})))`;
}

/** Writes `<clipId>.wav` to `outputDirectory` for every line, in one run of Festival. */
function synthesizeLines(outputDirectory) {
  const script = [
    "(voice_cmu_us_slt_arctic_hts)",
    "(set! base_params hts_engine_params)",
    ...Object.entries(PRONUNCIATIONS).map(formatLexiconEntry),
    ...LINES.flatMap(({ clipId, text, rate }) => [
      `(set! hts_engine_params (append base_params '(("-r" ${rate}))))`,
      `(utt.save.wave (utt.synth (Utterance Text "${text}")) "${clipId}.wav" 'riff)`,
    ]),
  ];
  fs.writeFileSync(path.join(outputDirectory, "lines.scm"), script.join("\n"));
  execFileSync("festival", ["--batch", "lines.scm"], { cwd: outputDirectory });
}

/** Writes every voice clip to `outputDirectory`, and returns the speechEndMs of each by clip id. */
function generateVoice(outputDirectory) {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-voice-"));
  const speechEndMsByClipId = {};
  try {
    synthesizeLines(temporaryDirectory);
    for (const { clipId } of LINES) {
      const wavPath = path.join(temporaryDirectory, `${clipId}.wav`);
      const speech = fadeEdges(readSamples(wavPath, SOX_EFFECTS), 0.003, 0.01);
      const { samples, endMs } = padOneShot(normalizeLevel(speech, VOICE_RMS_DB));
      writeWav(wavPath, samples);
      encodeMp3(wavPath, path.join(outputDirectory, `${clipId}.mp3`));
      speechEndMsByClipId[clipId] = endMs;
    }
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
  return speechEndMsByClipId;
}

module.exports = { generateVoice };
