// Gradle and Xcode run this before a release build. The optional argument is the path of app.json.
import { readFileSync } from 'node:fs';

const PLACEHOLDER_HOST = /(^|\.)example(\.com|\.net|\.org)?\.?$/;

function findUrlProblem(url: string): string | null {
  if (!/^https:\/\/\S+$/i.test(url) || !URL.canParse(url)) {
    return 'is not an HTTPS URL';
  }
  if (PLACEHOLDER_HOST.test(new URL(url).hostname)) {
    return 'is a placeholder';
  }
  return null;
}

const [configPath = 'app.json'] = process.argv.slice(2);
const { apiBaseUrl } = JSON.parse(readFileSync(configPath, 'utf8'));
const problem = findUrlProblem(apiBaseUrl);
if (problem) {
  // Xcode lists a line with this prefix among the build errors.
  console.error(
    `error: apiBaseUrl="${apiBaseUrl}" in ${configPath} ${problem}. Set it to the production API's HTTPS address.`,
  );
  process.exitCode = 1;
}
