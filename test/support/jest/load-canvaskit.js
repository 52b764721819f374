const { TextDecoder } = require('node:util');

const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Skia's Jest setup draws with the CanvasKit instance that it finds in the global scope. */
module.exports = async function loadCanvasKit() {
  // CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await initializeCanvasKit();
};
