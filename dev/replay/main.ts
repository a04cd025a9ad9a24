import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { replayTrace } from './replayTrace';
import { parseTrace } from '../trace/parseTrace';

async function runReplay(): Promise<void> {
  const { positionals } = parseArgs({ options: { json: { type: 'boolean' } }, allowPositionals: true });
  for (const path of positionals) {
    console.log(JSON.stringify(await replayTrace(parseTrace(new TextDecoder().decode(readFileSync(path))))));
  }
}

void runReplay();
