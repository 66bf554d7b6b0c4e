import type { TFunction } from 'i18next';

import { listCadencePhases } from '@/domain/cadence/cadencePhases';
import type { CadencePlan } from '@/domain/cadence/cadencePlan';
import type { Formatters } from '@/i18n/createFormatters';

import { compactRows, type SettingRow } from './SettingRow';

function listIntervalRows(
  { setCount, workSec, restSec, restCueSpm, hasRestEndTicks }: CadencePlan,
  t: TFunction,
  { formatDuration }: Formatters,
): SettingRow[] {
  const hasRest = restSec > 0 && setCount > 1;
  const duration = formatDuration(restSec);
  const restText =
    restCueSpm === null
      ? t('session.settings.silentRest', { duration })
      : t('session.settings.durationAtRate', { duration, spm: restCueSpm });
  return compactRows([
    {
      label: t('session.settings.sets'),
      value: `${setCount} × ${formatDuration(workSec)}`,
    },
    {
      label: t('session.settings.rest'),
      value: hasRest ? restText : t('session.settings.noRest'),
    },
    hasRest &&
      hasRestEndTicks && {
        label: t('session.settings.restEndTicks'),
        value: t('session.settings.on'),
      },
  ]);
}

function listModeRows(
  plan: CadencePlan,
  t: TFunction,
  formatters: Formatters,
): SettingRow[] {
  const { formatDuration } = formatters;
  const formatSpm = (spm: number): string =>
    `${spm} ${t('common.rateUnits.cadence')}`;
  const targetRow = {
    label: t('session.settings.targetCadence'),
    value: formatSpm(plan.targetSpm),
  };
  const durationRow = plan.durationSec !== null && {
    label: t('session.settings.duration'),
    value: formatDuration(plan.durationSec),
  };
  switch (plan.mode) {
    case 'regular':
      return [targetRow];
    case 'timed':
      return compactRows([targetRow, durationRow]);
    case 'fixedInterval':
      return [targetRow, ...listIntervalRows(plan, t, formatters)];
    case 'customInterval':
      return listCadencePhases(plan).map(({ rate, durationSec }, index) => ({
        label: t('session.settings.set', { setNumber: index + 1 }),
        value: t('session.settings.durationAtRate', {
          duration: formatDuration(durationSec),
          spm: rate,
        }),
      }));
    case 'ramp':
      return compactRows([
        {
          label: t('session.settings.startCadence'),
          value: formatSpm(plan.rampStartSpm),
        },
        {
          label: t('session.settings.endCadence'),
          value: formatSpm(plan.rampEndSpm),
        },
        durationRow,
      ]);
  }
}

/** The settings that the plan's mode plays, and its active options. */
export function listCadenceSettings(
  plan: CadencePlan,
  t: TFunction,
  formatters: Formatters,
): SettingRow[] {
  return compactRows([
    ...listModeRows(plan, t, formatters),
    { label: t('common.sound'), value: t(`common.sounds.${plan.soundId}`) },
    plan.startCountdownSec > 0 && {
      label: t('session.settings.startCountdown'),
      value: t('common.duration.seconds', { seconds: plan.startCountdownSec }),
    },
  ]);
}
