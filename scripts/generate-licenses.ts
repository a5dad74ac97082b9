// Writes the license notices of the app's direct dependencies, for the Open-source licenses screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

type Manifest = { license?: string; author?: string | { name: string } };
type LicenseNotice = { packageNames: string[]; license: string; text: string };

const OUTPUT_PATH = 'assets/licenses.generated.json';
const MIT_PERMISSION_TEXT =
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software';

/** Joins hard-wrapped lines, so that paragraphs fill a phone's width, and removes Markdown heading marks. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/^#+ /, '').replace(/\s+/g, ' ').trim()).join('\n\n');
}

function readNotice(packageName: string): Omit<LicenseNotice, 'packageNames'> {
  const directory = join('node_modules', packageName);
  const manifest = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
  const fileTexts = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /licen[cs]e|notice/i.test(entry.name))
    .map((entry) => readFileSync(join(directory, entry.name), 'utf8'));
  const text = unwrapParagraphs(fileTexts.join('\n\n'));
  const license = manifest.license ?? (text.includes(MIT_PERMISSION_TEXT) ? 'MIT' : undefined);
  if (license === undefined) throw new Error(`Package ${packageName} declares no license`);
  if (text !== '') return { license, text };

  const { author } = manifest;
  const authorName = (typeof author === 'object' ? author.name : author) ?? `the ${packageName} authors`;
  return { license, text: `By ${authorName}\n\nLicensed under ${license}: https://spdx.org/licenses/${license}.html` };
}

const noticesByText = new Map<string, LicenseNotice>();
for (const packageName of Object.keys(dependencies)) {
  const { license, text } = readNotice(packageName);
  const packageNames = [...(noticesByText.get(text)?.packageNames ?? []), packageName];
  noticesByText.set(text, { packageNames, license, text });
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify([...noticesByText.values()], null, 2)}\n`);
