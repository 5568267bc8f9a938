/*
 * Checks the committed voice clips with a speech recogniser. Needs sox with MP3 support, and
 * pocketsphinx with its en-us model, in POCKETSPHINX_MODEL or at Debian's location.
 */
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { AUDIO_DIRECTORY, runSox } = require("./audioFiles");
const { LINES } = require("./lines");

const MODEL_DIRECTORY = process.env.POCKETSPHINX_MODEL ?? "/usr/share/pocketsphinx/model/en-us";

// Dictionary pronunciations of the words that the recogniser's own dictionary lacks.
const EXTRA_DICTIONARY_ENTRIES = [
  "deadlifts D EH D L IH F T S",
  "flexor F L EH K S ER",
  "glute G L UW T",
  "inchworms IH N CH W ER M Z",
  "kettlebell K EH T AH L B EH L",
  "uppercuts AH P ER K AH T S",
];

function normalizeText(text) {
  return text.toLowerCase().replace(/[.,]/g, "");
}

function writeInputs(directory) {
  const writeLines = (fileName, lines) =>
    fs.writeFileSync(path.join(directory, fileName), `${lines.join("\n")}\n`);

  for (const { clipId } of LINES) {
    const clipPath = path.join(AUDIO_DIRECTORY, "voice", `${clipId}.mp3`);
    const rawPath = path.join(directory, `${clipId}.raw`);
    runSox([clipPath, "-r", "16000", "-b", "16", "-e", "signed", rawPath, "pad", "0.1"]);
  }
  const dictionary = fs.readFileSync(path.join(MODEL_DIRECTORY, "cmudict-en-us.dict"), "utf8");
  const phrases = [...new Set(LINES.map(({ text }) => normalizeText(text)))];
  writeLines(
    "clips.ctl",
    LINES.map(({ clipId }) => clipId),
  );
  writeLines("words.dict", [dictionary.trim(), ...EXTRA_DICTIONARY_ENTRIES]);
  writeLines("lines.jsgf", [
    "#JSGF V1.0;",
    "grammar lines;",
    `public <line> = ${phrases.join(" | ")};`,
  ]);
}

/** Returns the recognised text of each of LINES, in order. */
function recognizeClips(directory, searchArguments) {
  const inputArguments = "-adcin yes -dither yes -seed 1 -cepdir . -cepext .raw -ctl clips.ctl";
  const otherArguments =
    "-remove_noise no -remove_silence no -dict words.dict -hyp result.hyp -logfn log.txt";
  execFileSync(
    "pocketsphinx_batch",
    [
      ...`${inputArguments} ${otherArguments}`.split(" "),
      ...["-hmm", path.join(MODEL_DIRECTORY, "en-us"), ...searchArguments],
    ],
    { cwd: directory },
  );
  const hypotheses = fs.readFileSync(path.join(directory, "result.hyp"), "utf8").trimEnd();
  return hypotheses.split("\n").map((hypothesis) => hypothesis.split("(")[0].trim());
}

/** Returns "matches/total" for the `results` whose clip id starts with `clipIdPrefix`. */
function formatScore(results, clipIdPrefix) {
  const subset = results.filter(({ clipId }) => clipId.startsWith(clipIdPrefix));
  return `${subset.filter(({ isMatch }) => isMatch).length}/${subset.length}`;
}

/** Prints the score of `recognizedTexts` and each mismatch, and returns the count of mismatches. */
function reportResults(title, recognizedTexts) {
  const results = LINES.map(({ clipId, text }, index) => ({
    clipId,
    recognizedText: recognizedTexts[index],
    isMatch: recognizedTexts[index] === normalizeText(text),
  }));
  console.log(
    `${title}: ${formatScore(results, "")} clips,`,
    `${formatScore(results, "exercise-")} exercise names,`,
    `${formatScore(results, "number-")} numbers`,
  );

  const mismatches = results.filter(({ isMatch }) => !isMatch);
  for (const { clipId, recognizedText } of mismatches) {
    console.log(`  ${clipId}: "${recognizedText}"`);
  }
  return mismatches.length;
}

function checkVoice() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "roundcall-recognize-"));
  try {
    writeInputs(directory);
    const languageModelPath = path.join(MODEL_DIRECTORY, "en-us.lm.bin");
    reportResults("Open vocabulary", recognizeClips(directory, ["-lm", languageModelPath]));
    const mismatchCount = reportResults(
      "Grammar of all lines",
      recognizeClips(directory, ["-jsgf", "lines.jsgf"]),
    );
    process.exitCode = mismatchCount === 0 ? 0 : 1;
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

checkVoice();
