const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { encodeMp3, readSamples, writeWav } = require("./audioFiles");
const { LINES } = require("./lines");
const { fadeEdges, normalizeLevel, padOneShot } = require("./signal");

const VOICE_RMS_DB = -18;

// The release of the last phone, which extends into the closing pause.
const RELEASE_SEC = 0.03;

// Removes rumble, adds presence, and compresses, which lifts weak consonants.
const SOX_EFFECTS = [
  "gain -6 highpass 90 equalizer 3000 1q 4 gain -n -3",
  "compand 0.002,0.05 6:-80,-80,-50,-43,-24,-21,0,-11 0 -30 0.004",
].flatMap((effects) => effects.split(" "));

/**
 * Writes the audio (`.wav`) and the phone end times (`.lab`) of a line to `outputDirectory`. Each
 * line has its own Festival process, because a lexicon entry lasts until the process exits.
 */
function synthesizeLine({ clipId, text, rate, pronunciations }, outputDirectory) {
  const script = [
    "(voice_cmu_us_slt_arctic_hts)",
    ...Object.entries(pronunciations).map(
      ([word, syllables]) => `(lex.add.entry '("${word}" nil (${syllables})))`,
    ),
    `(set! hts_engine_params (append hts_engine_params '(("-r" ${rate}))))`,
    `(set! utterance (utt.synth (Utterance Text "${text}")))`,
    `(utt.save.wave utterance "${clipId}.wav" 'riff)`,
    `(utt.save.segs utterance "${clipId}.lab")`,
  ];
  fs.writeFileSync(path.join(outputDirectory, "line.scm"), script.join("\n"));
  execFileSync("festival", ["--batch", "line.scm"], { cwd: outputDirectory });
}

/**
 * Returns the speech between the opening and the closing pause. The cut follows the phone times,
 * because a level threshold would also remove weak consonants, such as the "th" of "three".
 */
function readSpeech(wavPath, labelPath) {
  const labels = fs.readFileSync(labelPath, "utf8").trim().split("\n").slice(1);
  const startSec = parseFloat(labels[0]);
  const endSec = parseFloat(labels.at(-2)) + RELEASE_SEC;
  const samples = readSamples(wavPath, [...SOX_EFFECTS, "trim", `${startSec}`, `=${endSec}`]);
  return fadeEdges(samples, 0.005, RELEASE_SEC);
}

/** Writes every voice clip to `outputDirectory`, and returns the speechEndMs of each by clip id. */
function generateVoice(outputDirectory) {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-voice-"));
  const speechEndMsByClipId = {};
  try {
    for (const line of LINES) {
      const { clipId } = line;
      synthesizeLine(line, temporaryDirectory);
      const wavPath = path.join(temporaryDirectory, `${clipId}.wav`);
      const speech = readSpeech(wavPath, path.join(temporaryDirectory, `${clipId}.lab`));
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
