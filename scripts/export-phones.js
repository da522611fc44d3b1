import { exportApp, install } from "./set-up.js";

await install();
// Hermes's bytecode compiler has no build for Linux on Arm.
exportApp(
  `--platform ios --platform android --output-dir ../dist/phones ${process.arch === "x64" ? "" : "--no-bytecode"}`,
);
