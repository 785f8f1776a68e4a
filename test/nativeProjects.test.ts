import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../app.json';

// CI cannot compile the native projects, so these tests check what has to
// agree between them and the JavaScript.

const infoPlist = readFileSync('ios/Tallywell/Info.plist', 'utf8');
const xcodeProject = readFileSync(
  'ios/Tallywell.xcodeproj/project.pbxproj',
  'utf8',
);
const fontFiles = readdirSync('src/assets/fonts');

test('every Xcode configuration has the version of app.json', () => {
  expect(
    new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)),
  ).toEqual(new Set([version]));
});

test('Android bundles every font', () => {
  expect(readdirSync('android/app/src/main/assets/fonts')).toEqual(fontFiles);
});

test.each(fontFiles)('iOS bundles and registers %s', fontFile => {
  expect(xcodeProject).toContain(`${fontFile} in Resources`);
  expect(infoPlist).toContain(`<string>${fontFile}</string>`);
});
