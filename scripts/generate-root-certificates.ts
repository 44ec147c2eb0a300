import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/database/mysql2/root-certificates.json',
);

const bundle = {
  source: `Mozilla's CA certificate list (MPL-2.0), from Node ${process.version}`,
  certificates: rootCertificates,
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(bundle, null, 2)}\n`);
console.log(`Wrote ${rootCertificates.length} certificates to ${OUTPUT_PATH}`);
