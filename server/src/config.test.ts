import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { describe, expect, it } from 'vitest';
import { configSchema, parseConfig } from './config';

const readRootFile = (path: string) =>
  readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8');
const exampleText = readRootFile('.env.example');
const requiredSettings = parseEnv(exampleText);
const settingNames = Object.keys(configSchema.shape).sort();

describe('parseConfig', () => {
  it('has every setting in .env.example, each optional one with its default', () => {
    const allSettings = parseEnv(exampleText.replace(/^# (?=[A-Z_]+=)/gm, ''));

    expect(Object.keys(allSettings).sort()).toEqual(settingNames);
    expect(parseConfig(allSettings)).toEqual(parseConfig(requiredSettings));
  });

  it('has every setting in the configuration page', () => {
    const page = readRootFile('docs/configuration.md');

    expect(settingNames.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
  });

  it('needs a backup destination, or an explicit refusal of one', () => {
    expect(() => parseConfig({ ...requiredSettings, BACKUP_URL: '' })).toThrow(
      /BACKUP_URL.*disabled/,
    );
    expect(parseConfig({ ...requiredSettings, BACKUP_URL: 'disabled' }).BACKUP_URL).toBe(
      'disabled',
    );
  });

  it.each([
    ['BACKUP_URL', 's3://key:secret-value@bucket'],
    ['BACKUP_URL', 'https://key:secret-value@storage.example'],
    ['BACKUP_URL', 'off'],
    ['BACKUP_SCHEDULE', 'daily'],
    ['EVIDENCE_URL', 'https://storage.example/bucket'],
    ['BUSINESS_TIME_ZONE', 'Lima'],
  ])('names %s for the value %s, and prints no secret', (name, value) => {
    const parseInvalidConfig = () => parseConfig({ ...requiredSettings, [name]: value });

    expect(parseInvalidConfig).toThrow(`${name}: Expected`);
    expect(parseInvalidConfig).not.toThrow('secret-value');
  });
});
