import type { TFunction } from 'i18next';

import { CADENCE_MODES } from '@/domain/cadence/cadencePlan';
import {
  parseConfigSnapshot,
  type ConfigSnapshot,
} from '@/domain/history/configSnapshot';
import { getPlayedRampRange } from '@/domain/history/playedRampRange';
import type { Session } from '@/domain/history/session';
import { METRONOME_MODES } from '@/domain/metronome/metronomeConfig';
import type { Formatters } from '@/i18n/createFormatters';

type SessionDescription = {
  /** The preset's name, or else the mode's. */
  title: string;
  /** What the mode played, such as "6 × 3:00 · 172 SPM" or "60–132 BPM". */
  details: string;
  /** "1,520 beats" or "3,096 steps". */
  count: string;
};

/** A mode that this release does not know has the name of its tool. */
export function getModeName({ tool, mode }: Session, t: TFunction): string {
  if (tool === 'metronome') {
    const knownMode = METRONOME_MODES.find(other => other === mode);
    if (knownMode) return t(`common.modes.metronome.${knownMode}`);
  } else {
    const knownMode = CADENCE_MODES.find(other => other === mode);
    if (knownMode) return t(`common.modes.cadence.${knownMode}`);
  }
  return t(`common.tools.${tool}`);
}

function getPresetName(snapshot: ConfigSnapshot): string | null {
  return snapshot.tool === 'metronome'
    ? snapshot.config.name
    : snapshot.plan.name;
}

/** The layers, repeats or sets; `null` in a mode without any. */
function describeStructure(
  snapshot: ConfigSnapshot,
  t: TFunction,
  { formatDuration }: Formatters,
): string | null {
  if (snapshot.tool === 'metronome') {
    const { mode, polyA, polyB, loopRepeats } = snapshot.config;
    if (mode === 'poly') return `${polyA}:${polyB}`;
    if (mode !== 'loopFermata') return null;
    return loopRepeats === null
      ? t('session.structure.endlessLoop')
      : t('session.structure.repeats', { count: loopRepeats });
  }
  const { mode, setCount, workSec, sets } = snapshot.plan;
  if (mode === 'fixedInterval')
    return `${setCount}\u00a0×\u00a0${formatDuration(workSec)}`;
  return mode === 'customInterval'
    ? t('session.structure.sets', { count: sets.length })
    : null;
}

export function describeSession(
  session: Session,
  t: TFunction,
  formatters: Formatters,
): SessionDescription {
  const { tool, avgRate, steps, beats } = session;
  const snapshot = parseConfigSnapshot(session);
  const ramp = snapshot && getPlayedRampRange(session, snapshot);
  const rate = ramp ? `${ramp.startRate}–${ramp.endRate}` : Math.round(avgRate);
  const rateText = `${rate}\u00a0${t(`common.rateUnits.${tool}`)}`;
  const structure = snapshot && describeStructure(snapshot, t, formatters);
  const count = steps ?? beats;
  return {
    title: (snapshot && getPresetName(snapshot)) ?? getModeName(session, t),
    details: structure ? `${structure} · ${rateText}` : rateText,
    count: t(`session.counts.${tool}`, {
      count,
      value: formatters.formatNumber(count),
    }),
  };
}
