import { z } from 'zod';

import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { Badge } from '@/domain/history/badge';
import type { Reflection } from '@/domain/history/reflection';
import type { Session } from '@/domain/history/session';
import type { MetronomeConfig } from '@/domain/metronome/metronomeConfig';
import { parseJson } from '@/domain/parseJson';
import type { AppSettings } from '@/domain/settings/appSettings';

import { parseRecords } from './parseRecords';
import {
  BADGE_TYPE,
  CONFIG_TYPE,
  PLAN_TYPE,
  REFLECTION_TYPE,
  SESSION_TYPE,
  storedSettingsSchema,
  type RecordType,
} from './recordTypes';
import { SCHEMA_VERSION } from './schemaVersion';

export type ExportData = {
  settings: AppSettings;
  configs: MetronomeConfig[];
  plans: CadencePlan[];
  badges: Badge[];
  reflections: Reflection[];
  sessions: Session[];
};

export type ExportFileError =
  'notUtf8' | 'damaged' | 'notAnExport' | 'newerVersion';

export type ParsedExportFile =
  { data: ExportData; invalidRecordCount: number } | { error: ExportFileError };

const APP_NAME = 'Corrente';

/** What UTF-8 decoding yields for the bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** A UTF-16 byte-order mark and `{`, decoded as UTF-8. */
const UTF16_OBJECT_START = /^\uFFFD{2}.?\{/;

const listSchema = z.custom<unknown[]>(value => Array.isArray(value));

const exportFileSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  settings: storedSettingsSchema,
  configs: listSchema,
  plans: listSchema,
  badges: listSchema,
  reflections: listSchema,
  sessions: listSchema,
});

/** Other apps' files have a `schemaVersion` too, so that alone does not identify an export. */
const exportHeaderSchema = z.union([
  z.object({ schemaVersion: z.unknown(), app: z.literal(APP_NAME) }),
  z.object({ schemaVersion: z.unknown(), reflections: listSchema }),
]);

export function serializeExportFile(
  data: ExportData,
  exportedAt: Date,
): string {
  const text = JSON.stringify({
    app: APP_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...data,
    settings: { ...data.settings, lastTapTimes: [] },
  });
  // A note may contain this character. Unescaped, it would make the import refuse the file.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function diagnoseUnparsableText(text: string): ExportFileError {
  if (UTF16_OBJECT_START.test(text)) return 'notUtf8';
  return text === '' || text.startsWith('{') ? 'damaged' : 'notAnExport';
}

export function parseExportFile(fileText: string): ParsedExportFile {
  // trimStart() also removes a byte-order mark.
  const text = fileText.trimStart();
  const json = parseJson(text);
  if (json === undefined) return { error: diagnoseUnparsableText(text) };
  const header = exportHeaderSchema.safeParse(json).data;
  if (!header) return { error: 'notAnExport' };
  if (Number(header.schemaVersion) > SCHEMA_VERSION)
    return { error: 'newerVersion' };
  const file = exportFileSchema.safeParse(json).data;
  if (!file) return { error: 'damaged' };
  if (text.includes(REPLACEMENT_CHARACTER)) return { error: 'notUtf8' };

  let invalidRecordCount = 0;
  function parseList<T>(values: unknown[], type: RecordType<T>): T[] {
    const { records } = parseRecords(values, type);
    invalidRecordCount += values.length - records.length;
    return records;
  }
  const data = {
    settings: file.settings,
    configs: parseList(file.configs, CONFIG_TYPE),
    plans: parseList(file.plans, PLAN_TYPE),
    badges: parseList(file.badges, BADGE_TYPE),
    reflections: parseList(file.reflections, REFLECTION_TYPE),
    sessions: parseList(file.sessions, SESSION_TYPE),
  };
  return { data, invalidRecordCount };
}
