import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import packageJson from '../package.json';

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

function readLicense(name: string): PackageLicense {
  const directory = join('node_modules', name);
  const { license } = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  ) as { license: string };
  const fileName = readdirSync(directory).find((entry) =>
    /^(un)?licen[cs]e/i.test(entry),
  );
  const text = fileName
    ? readFileSync(join(directory, fileName), 'utf8')
    : license;
  // The files wrap at 80 columns, which a phone would wrap a second time.
  const paragraphs = text
    .replace(/^[-=]{3,}$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return {
    name,
    license,
    text: paragraphs
      .map((part) => part.replace(/\s+/g, ' ').trim())
      .join('\n\n'),
  };
}

const licenses = Object.keys(packageJson.dependencies).map(readLicense);
writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
