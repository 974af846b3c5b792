import { compileSources } from './compile-sources.js';

await compileSources({ isIncremental: false });
