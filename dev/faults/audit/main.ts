import { audit } from '.';
import { readEvidence } from './saved-evidence';

const { counters, findings } = audit(await readEvidence(process.argv[2]));
console.log(counters);
for (const finding of findings) console.error(finding.join(' '));
process.exitCode = findings.length === 0 ? 0 : 1;
