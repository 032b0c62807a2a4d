// Exports the Android and iOS release bundles, and fails if they hold a module from
// dev/ or if the Android bytecode is over its size limit.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["android", "ios"];
const MAX_ANDROID_BYTECODE_BYTES = 8_000_000;
// The Hermes compiler has no Linux Arm build.
const hasBytecode = !(process.platform === "linux" && process.arch === "arm64");

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const bytecodeArguments = hasBytecode ? [] : ["--no-bytecode"];
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...platformArguments,
      ...bytecodeArguments,
    ],
    { stdio: "inherit" },
  );
}

function checkBundle(platform, bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.includes("/runtime/createRuntime.js")) {
    throw new Error(`The ${platform} source map does not list /runtime/createRuntime.js`);
  }
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(", ")}`);

  const byteCount = fs.statSync(bundlePath).size;
  console.log(`${platform}: ${sources.length} modules, none from dev/, ${byteCount} bytes`);
  if (hasBytecode && platform === "android" && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `The Android bytecode is ${byteCount} bytes; expected at most ${MAX_ANDROID_BYTECODE_BYTES}`,
    );
  }
}

const outputDirectory = path.resolve(__dirname, "../dist");
exportBundles(outputDirectory);
const { fileMetadata } = JSON.parse(
  fs.readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"),
);
PLATFORMS.forEach((platform) =>
  checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
);
