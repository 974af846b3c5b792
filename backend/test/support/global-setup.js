import { compileSources } from '../../scripts/compile-sources.js';

/** Tests that start a process run the compiled code. */
export function setup() {
  return compileSources({ isIncremental: true });
}
