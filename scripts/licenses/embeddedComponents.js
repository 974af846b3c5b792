/** What ships inside other packages or comes from CocoaPods and Maven. `textPath` is relative to the repository. */
const EMBEDDED_COMPONENTS = [
  {
    name: 'libVLC',
    license: 'LGPL-2.1-or-later',
    textPath: 'scripts/licenses/texts/LGPL-2.1.txt',
    notice:
      'Kinora uses libVLC and VLCKit, © VideoLAN and the VLC authors, without changes. Their source code is at code.videolan.org/videolan. You may study, change and replace them under the licence below.',
  },
  { name: 'SQLCipher', license: 'BSD-3-Clause', textPath: 'scripts/licenses/texts/SQLCipher.txt' },
  { name: 'Inter', license: 'OFL-1.1', textPath: 'node_modules/@expo-google-fonts/inter/LICENSE_FONT' },
  { name: 'Lucide', license: 'ISC', textPath: 'node_modules/lucide-react-native/LICENSE' },
  { name: 'AndroidX and Media3', license: 'Apache-2.0', textPath: 'scripts/licenses/texts/Apache-2.0.txt' },
  { name: 'OpenSSL', license: 'Apache-2.0', textPath: 'scripts/licenses/texts/Apache-2.0.txt' },
];

module.exports = { EMBEDDED_COMPONENTS };
