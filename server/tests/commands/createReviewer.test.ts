import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { submitSignIn } from '../support/backOffice';
import { databaseUrl } from '../support/server';

function runCommand({ email, password }) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/commands/createReviewer.ts', email], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    input: `${password}\n`,
    encoding: 'utf8',
  });
}

it('creates a reviewer with the password from standard input', async () => {
  const credentials = { email: 'Ana@Tilim.example', password: 'first reviewer password' };

  const { stdout } = runCommand(credentials);

  expect(stdout).not.toContain(credentials.password);
  expect((await submitSignIn(credentials)).headers.location).toBe('/back-office');
});

it('refuses a password shorter than 12 characters', () => {
  const { status, stderr } = runCommand({ email: 'bia@tilim.example', password: 'too short' });

  expect(status).toBe(1);
  expect(stderr).toContain('12 characters');
});
