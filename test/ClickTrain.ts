import { LOOKAHEAD_SEC } from '@/audio/audioTiming';
import type { SoundId } from '@/domain/sound/soundId';
import type { ClickEngine, ClickLayer } from '@/services/ClickEngine';

export type TrainLayer = {
  intervalSec: number;
  soundId: SoundId;
  layer: ClickLayer;
};

/** The smallest caller of a ClickEngine: evenly spaced clicks at gain 1, refilled from chunk events. */
export class ClickTrain {
  /** The scheduled click times that were not cancelled or discarded. */
  timesSec: number[] = [];
  private anchorSec = 0;
  private clickCounts: number[] = [];

  constructor(
    private readonly engine: ClickEngine,
    private layers: TrainLayer[],
  ) {
    engine.onChunkEnded(() => this.scheduleAhead(engine.now()));
  }

  /** Starts or resumes with the first click at or after `fromSec`. */
  start(fromSec = 0) {
    this.removeTimesFrom(fromSec);
    this.clickCounts = this.layers.map(({ intervalSec }) =>
      Math.ceil((fromSec - this.anchorSec) / intervalSec),
    );
    this.scheduleAhead(fromSec);
    return this.engine.startOutput({ fromSec, mixWithOtherAudio: false });
  }

  /** A live edit: `layers` start at the first click that can still be cancelled. */
  setLayers(layers: TrainLayer[]) {
    const editSec = this.engine.getEarliestEditSec();
    this.anchorSec =
      this.timesSec.find(timeSec => timeSec >= editSec) ??
      Math.max(editSec, Math.min(...this.getNextTimesSec()));
    this.engine.cancelClicksFrom(editSec);
    this.removeTimesFrom(editSec);
    this.layers = layers;
    this.clickCounts = layers.map(() => 0);
    this.scheduleAhead(this.engine.now());
  }

  private scheduleAhead(positionSec: number) {
    const untilSec = positionSec + LOOKAHEAD_SEC;
    for (;;) {
      const nextTimesSec = this.getNextTimesSec();
      const timeSec = Math.min(...nextTimesSec);
      if (timeSec >= untilSec) break;
      const layerIndex = nextTimesSec.indexOf(timeSec);
      const { soundId, layer } = this.layers[layerIndex]!;
      const clickIndex = this.clickCounts[layerIndex]!++;
      const beatIndex = layerIndex === 0 ? clickIndex : null;
      this.engine.schedule(timeSec, soundId, 1, {
        pitch: 'normal',
        layer,
        beatIndex,
      });
      this.timesSec.push(timeSec);
    }
    this.engine.commitClicks(untilSec);
  }

  private getNextTimesSec() {
    return this.layers.map(
      ({ intervalSec }, index) =>
        this.anchorSec + this.clickCounts[index]! * intervalSec,
    );
  }

  private removeTimesFrom(fromSec: number) {
    this.timesSec = this.timesSec.filter(timeSec => timeSec < fromSec);
  }
}
