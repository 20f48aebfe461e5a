import type { Schemas } from '../../packages/app/src/api/types';

import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export async function endTrial({ user }: Schemas['Session']): Promise<void> {
  const commandArguments = ['manage.py', 'end_trial', String(user.email), '--settings', 'dev.settings'];
  await promisify(execFile)('.venv/bin/python', commandArguments, { cwd: SERVER_DIRECTORY });
}
