import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'writeBuildSettings.mts');

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a release refuses the API address "%s"',
  (apiUrl) => {
    const result = spawnSync(process.execPath, [SCRIPT_PATH, 'release'], {
      env: { NIYAM_API_URL: apiUrl },
      encoding: 'utf8',
    });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('needs an HTTPS address') });
  },
);
