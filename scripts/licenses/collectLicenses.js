const { readdirSync, readFileSync } = require('node:fs');
const { join, resolve } = require('node:path');
const { EMBEDDED_COMPONENTS } = require('./embeddedComponents');
const { listShippedPackages } = require('./listShippedPackages');

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying)([.-]|$)/i;

/** Returns one line per paragraph, without Markdown's heading marks and rules, so that a phone can wrap the text. */
function readParagraphs(path) {
  return readFileSync(path, 'utf8')
    .replace(/^#+ |^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** A package that ships no licence file gets the standard text of the licence that it names. */
function describePackage({ directory, manifest }, rootDirectory) {
  const license = manifest.license ?? manifest.licenses?.[0].type;
  if (typeof license !== 'string') throw new Error(`The package names no licence: name=${manifest.name}`);
  const fileName = readdirSync(directory)
    .sort()
    .find((name) => LICENSE_FILE_PATTERN.test(name));
  if (fileName) return { name: manifest.name, license, textPath: join(directory, fileName) };
  const author = (manifest.author?.name ?? manifest.author)?.replace(/\s*[<(].*/, '');
  return {
    name: manifest.name,
    license,
    notice: `© ${author || `The authors of ${manifest.name}`}`,
    textPath: join(rootDirectory, 'scripts/licenses/texts', `${license}.txt`),
  };
}

/** Returns the contents of src/screens/about/licenses.json. Components with equal licence texts share one. */
function collectLicenses(rootDirectory) {
  const packages = listShippedPackages(rootDirectory)
    .map((shippedPackage) => describePackage(shippedPackage, rootDirectory))
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
  const texts = [];
  const components = [...EMBEDDED_COMPONENTS, ...packages].map(({ textPath, ...component }) => {
    const text = readParagraphs(resolve(rootDirectory, textPath));
    if (!texts.includes(text)) texts.push(text);
    return { ...component, textIndex: texts.indexOf(text) };
  });
  return { components, texts };
}

module.exports = { collectLicenses };
