// Cuts the icon font down to the icons that the app names. Run it when the type check refuses a new icon:
//   node scripts/cut-icons.mjs
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { inRoot } from './lib/run.js';
import { sourceFiles } from './lib/sources.js';

const require = createRequire(import.meta.url);
const allGlyphs = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');
const wholeFont = readFileSync(require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'));

const quotedWords = new Set(
  sourceFiles('apps/manager')
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(inRoot(file), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []),
);
const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quotedWords.has(name)));

const folder = inRoot('apps/manager/assets/icons');
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/glyphs.json`, `${JSON.stringify(glyphs, null, 2)}\n`);
writeFileSync(
  `${folder}/icons.ttf`,
  await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs))),
);
